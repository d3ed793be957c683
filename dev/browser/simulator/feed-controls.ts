import type { CalendarDate } from '../../../src/types';
import {
  drawLicenseBack,
  drawLicenseFront,
  drawPassport,
} from '../../specimens/draw-specimens';
import { encodeLicensePayload } from '../../specimens/license-payload';
import {
  createLicenseSpecimens,
  getPrintedFields,
  type FrontVariant,
  type License,
  type LicenseSpecimenName,
} from '../../specimens/licenses';
import {
  createPassportSpecimen,
  encodeMrz,
  type Passport,
  type PassportVariant,
} from '../../specimens/passports';
import type { CameraFeed, SimulatorStore } from './simulator-state';

/** Selects what is in front of the camera. */
export function createFeedControls(
  store: SimulatorStore,
  getToday: () => CalendarDate,
) {
  let currentLicense = createLicenseSpecimens(getToday())['of-age'];

  function setFeed(feed: CameraFeed | null): void {
    const previousFeed = store.getState().feed;
    if (previousFeed?.kind === 'webcam') {
      previousFeed.stream.getTracks().forEach(track => track.stop());
    }
    store.setState({ feed });
  }

  function showStill(id: string, source: ImageBitmap): void {
    setFeed({ kind: 'still', id, source });
  }

  function showLicense(
    name: LicenseSpecimenName,
    fields: Partial<License> = {},
  ): License {
    currentLicense = { ...createLicenseSpecimens(getToday())[name], ...fields };
    const payload = encodeLicensePayload(currentLicense);
    showStill(`license/${name}`, drawLicenseBack(payload));
    return currentLicense;
  }

  function showFront(variant: FrontVariant): License {
    const printedFields = getPrintedFields(currentLicense, variant);
    showStill(`front/${variant}`, drawLicenseFront(printedFields));
    return printedFields;
  }

  function showPassport(
    variant: PassportVariant,
    fields: Partial<Passport> = {},
  ): Passport {
    const passport = { ...createPassportSpecimen(getToday()), ...fields };
    const mrzLines = encodeMrz(passport, variant);
    showStill(`passport/${variant}`, drawPassport(passport, mrzLines));
    return passport;
  }

  async function showPicture(file: File): Promise<void> {
    showStill('picture', await createImageBitmap(file));
  }

  async function showWebcam(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: 1920, height: 1080 },
    });
    const video = document.createElement('video');
    video.muted = true;
    video.srcObject = stream;
    await video.play();
    setFeed({ kind: 'webcam', id: 'webcam', source: video, stream });
  }

  return {
    showLicense,
    showFront,
    showPassport,
    showPicture,
    showWebcam,
    removeDocument: () => setFeed(null),
  };
}
