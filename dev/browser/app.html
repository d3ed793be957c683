<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Doorlight app</title>
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: #000000;
      }
      #root {
        display: flex;
        height: 100vh;
      }
      /* A phone's scroll indicators take no layout width. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./app-entry.ts"></script>
  </body>
</html>
