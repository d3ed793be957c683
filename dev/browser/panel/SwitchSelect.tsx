import { getSimulator, useSimulatorState } from '../simulator/simulator-access';
import type { Switches } from '../simulator/simulator-state';

type SwitchName = 'screenSize' | 'cameraState' | 'storeBehavior';

interface SwitchSelectProps<Name extends SwitchName> {
  title: string;
  name: Name;
  labels: Record<Switches[Name], string>;
}

export default function SwitchSelect<Name extends SwitchName>({
  title,
  name,
  labels,
}: SwitchSelectProps<Name>) {
  const selectedValue = useSimulatorState(state => state.switches[name]);
  return (
    <label className="select">
      {title}
      <select
        value={selectedValue}
        onChange={event =>
          getSimulator().setSwitches({ [name]: event.target.value })
        }
      >
        {Object.entries<string>(labels).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
