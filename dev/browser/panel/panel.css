:root {
  --accent: #62c268;
  --border: #444444;
  --control: #272727;
  --secondary-text: #b4b4b4;
  color-scheme: dark;
  accent-color: var(--accent);
}

body {
  margin: 0;
  background: #1a1a1a;
  color: #ffffff;
  font:
    13px/1.4 NotoSans-Regular,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 24px;
}

.phone {
  position: relative;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border-radius: 12px;
  box-shadow: 0 0 0 4px var(--border);
}

.phone[data-size='320x568'] {
  width: 320px;
  height: 568px;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.splash {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000000;
  font: 25px NotoSans-Bold;
}

.panel {
  position: sticky;
  top: 24px;
  box-sizing: border-box;
  width: 420px;
}

h1 {
  margin: 0;
  font: 18px NotoSans-Bold;
}

p {
  margin: 4px 0 0;
  color: var(--secondary-text);
}

p[role='alert'] {
  color: #ff8a8a;
}

section {
  display: grid;
  gap: 12px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

fieldset,
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
  color: var(--secondary-text);
}

button,
select {
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--control);
  color: #ffffff;
  font: inherit;
  cursor: pointer;
}

button:enabled:hover {
  border-color: var(--accent);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

button[aria-pressed='true'] {
  background: var(--accent);
  color: #000000;
}

.select {
  display: grid;
  flex: 1;
  gap: 6px;
  color: var(--secondary-text);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-right: 12px;
}

dl {
  display: grid;
  grid-auto-flow: column;
  grid-template-rows: auto auto;
  column-gap: 12px;
  margin: 0;
}

dt {
  color: var(--secondary-text);
}

dd {
  margin: 0;
}

@media (max-width: 500px) {
  #root {
    gap: 0;
    padding: 0;
  }

  .phone[data-size] {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  .panel {
    width: 100%;
    padding: 16px;
  }

  button,
  select,
  .checkbox {
    min-height: 44px;
  }
}
