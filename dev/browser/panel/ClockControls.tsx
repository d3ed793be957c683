import moment from 'moment';
import { useEffect, useState } from 'react';
import { getSimulator } from '../simulator/simulator-access';

const REFRESH_INTERVAL_MS = 250;

const CLOCK_STEPS = [
  { label: '−1 day', offset: { days: -1 } },
  { label: '+1 hour', offset: { hours: 1 } },
  { label: '+1 day', offset: { days: 1 } },
  { label: '+8 days', offset: { days: 8 } },
];

function formatClockTime(): string {
  return moment(getSimulator().clock.getTime()).format('llll');
}

export default function ClockControls() {
  const { moveClock, setClock } = getSimulator();
  const [timeLabel, setTimeLabel] = useState(formatClockTime);

  useEffect(() => {
    const intervalId = setInterval(
      () => setTimeLabel(formatClockTime()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <section>
      <fieldset>
        <legend>Clock: {timeLabel}</legend>
        {CLOCK_STEPS.map(({ label, offset }) => (
          <button key={label} onClick={() => moveClock(offset)}>
            {label}
          </button>
        ))}
        <button onClick={() => setClock(Date.now())}>Real time</button>
      </fieldset>
    </section>
  );
}
