import { useEffect, useRef, useState, type ChangeEvent } from 'react';
import type {
  FrontVariant,
  LicenseSpecimenName,
} from '../../specimens/licenses';
import type { PassportVariant } from '../../specimens/passports';
import { getSimulator, useSimulatorState } from '../simulator/simulator-access';
import SpecimenGroup from './SpecimenGroup';

const LICENSE_LABELS: Record<LicenseSpecimenName, string> = {
  'of-age': 'Of age',
  underage: 'Underage (20)',
  'birthday-today': '21 today',
  expired: 'Expired yesterday',
  canadian: 'Canadian',
  damaged: 'Damaged',
  'long-name': '40-character name',
};

const FRONT_LABELS: Record<FrontVariant, string> = {
  genuine: 'Genuine front',
  'altered-name': 'Altered last name',
  'altered-dob': 'Altered birth date',
};

const PASSPORT_LABELS: Record<PassportVariant, string> = {
  genuine: 'Genuine passport',
  'altered-check-digit': 'Altered check digit',
};

export default function DocumentControls() {
  const simulator = getSimulator();
  const feed = useSimulatorState(state => state.feed);
  const fileInput = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => setErrorMessage(null), [feed]);

  function showPicture(event: ChangeEvent<HTMLInputElement>) {
    const file = event.target.files?.[0];
    // Without this, choosing the same file again fires no change event.
    event.target.value = '';
    if (file) {
      simulator
        .showPicture(file)
        .catch(() =>
          setErrorMessage(
            `Could not open ${file.name}. Choose a PNG, JPEG or WebP picture.`,
          ),
        );
    }
  }

  function showWebcam() {
    simulator
      .showWebcam()
      .catch((error: Error) =>
        setErrorMessage(`Could not start the webcam: ${error.message}`),
      );
  }

  return (
    <section>
      <SpecimenGroup
        title="License barcode"
        feedIdPrefix="license"
        labels={LICENSE_LABELS}
        onSelect={simulator.showLicense}
      />
      <SpecimenGroup
        title="Front of the last license, for Deep Scan"
        feedIdPrefix="front"
        labels={FRONT_LABELS}
        onSelect={simulator.showFront}
      />
      <SpecimenGroup
        title="Passport"
        feedIdPrefix="passport"
        labels={PASSPORT_LABELS}
        onSelect={simulator.showPassport}
      />
      <fieldset>
        <legend>Other</legend>
        <button
          aria-pressed={feed?.id === 'picture'}
          onClick={() => fileInput.current?.click()}
        >
          Picture file…
        </button>
        <input
          ref={fileInput}
          type="file"
          accept="image/*"
          hidden
          onChange={showPicture}
        />
        <button aria-pressed={feed?.id === 'webcam'} onClick={showWebcam}>
          Webcam
        </button>
        <button disabled={!feed} onClick={simulator.removeDocument}>
          Take the document away
        </button>
      </fieldset>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
