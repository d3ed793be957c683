import { useSimulatorState } from '../simulator/simulator-access';

interface SpecimenGroupProps<Name extends string> {
  title: string;
  feedIdPrefix: string;
  labels: Record<Name, string>;
  onSelect(name: Name): void;
}

export default function SpecimenGroup<Name extends string>({
  title,
  feedIdPrefix,
  labels,
  onSelect,
}: SpecimenGroupProps<Name>) {
  const feedId = useSimulatorState(state => state.feed?.id);
  return (
    <fieldset>
      <legend>{title}</legend>
      {(Object.keys(labels) as Name[]).map(name => (
        <button
          key={name}
          aria-pressed={feedId === `${feedIdPrefix}/${name}`}
          onClick={() => onSelect(name)}
        >
          {labels[name]}
        </button>
      ))}
    </fieldset>
  );
}
