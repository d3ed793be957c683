import { createRoot } from 'react-dom/client';
import { loadSpecimenFont } from '../specimens/draw-specimens';
import SimulatorPage from './panel/SimulatorPage';
import { createSimulator } from './simulator/simulator';

await loadSpecimenFont();
window.simulator = createSimulator();
createRoot(document.getElementById('root')!).render(<SimulatorPage />);
