import { useSimulatorState } from '../simulator/simulator-access';

export default function PhoneStatus() {
  const { lastVibration, isKeptAwake, systemSettingsOpenCount } =
    useSimulatorState(state => state);

  return (
    <section>
      <dl>
        <dt>Last vibration</dt>
        <dd>{lastVibration?.toUpperCase() ?? 'None'}</dd>
        <dt>Screen kept awake</dt>
        <dd>{isKeptAwake ? 'Yes' : 'No'}</dd>
        <dt>System settings opened</dt>
        <dd>{systemSettingsOpenCount}×</dd>
      </dl>
    </section>
  );
}
