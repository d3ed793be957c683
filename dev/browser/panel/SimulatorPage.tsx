import { useSimulatorState } from '../simulator/simulator-access';
import ClockControls from './ClockControls';
import DocumentControls from './DocumentControls';
import PhoneControls from './PhoneControls';
import PhoneStatus from './PhoneStatus';

export default function SimulatorPage() {
  const screenSize = useSimulatorState(state => state.switches.screenSize);
  const launchCount = useSimulatorState(state => state.launchCount);
  const isSplashVisible = useSimulatorState(state => state.isSplashVisible);

  return (
    <>
      <main className="phone" data-size={screenSize}>
        <iframe key={launchCount} title="Doorlight app" src="./app.html" />
        {isSplashVisible && <div className="splash">Doorlight</div>}
      </main>
      <aside className="panel" aria-label="Simulator">
        <header>
          <h1>Doorlight simulator</h1>
          <p>Choose a document to hold it in front of the camera.</p>
        </header>
        <DocumentControls />
        <ClockControls />
        <PhoneControls />
        <PhoneStatus />
      </aside>
    </>
  );
}
