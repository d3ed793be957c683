import { getSimulator, useSimulatorState } from '../simulator/simulator-access';
import SwitchSelect from './SwitchSelect';

function resetInstall(): void {
  // The app is unloaded first, since it may write to storage as it closes.
  document.querySelector('iframe')?.remove();
  localStorage.clear();
  location.reload();
}

export default function PhoneControls() {
  const { relaunchApp, setSwitches } = getSimulator();
  const { isAirplaneMode, isDiskFull } = useSimulatorState(
    state => state.switches,
  );

  return (
    <section>
      <div className="row">
        <SwitchSelect
          title="Screen"
          name="screenSize"
          labels={{ '390x844': '390 × 844', '320x568': '320 × 568' }}
        />
        <SwitchSelect
          title="Camera"
          name="cameraState"
          labels={{
            granted: 'Granted',
            denied: 'Denied',
            'no-camera': 'No camera',
            'camera-error': 'Error',
          }}
        />
        <SwitchSelect
          title="App store"
          name="storeBehavior"
          labels={{
            normal: 'Normal',
            timeout: 'Times out',
            offline: 'Unreachable',
            refusal: 'Refuses',
          }}
        />
      </div>
      <div className="row">
        <label className="checkbox">
          <input
            type="checkbox"
            checked={isAirplaneMode}
            onChange={() => setSwitches({ isAirplaneMode: !isAirplaneMode })}
          />
          Airplane mode
        </label>
        <label className="checkbox">
          <input
            type="checkbox"
            checked={isDiskFull}
            onChange={() => setSwitches({ isDiskFull: !isDiskFull })}
          />
          Disk full
        </label>
      </div>
      <div className="row">
        <button onClick={relaunchApp}>Relaunch</button>
        <button onClick={resetInstall}>Reset to a fresh install</button>
      </div>
    </section>
  );
}
