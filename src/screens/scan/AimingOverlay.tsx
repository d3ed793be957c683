import type { ReaderStatus } from '../../hooks';
import CameraOverlay from './CameraOverlay';
import NightStatus from './NightStatus';
import ScanToggles from './ScanToggles';
import ScreenLinks from './ScreenLinks';

interface AimingOverlayProps {
  readerStatus: ReaderStatus;
}

export default function AimingOverlay({ readerStatus }: AimingOverlayProps) {
  return (
    <CameraOverlay
      readerStatus={readerStatus}
      header={<NightStatus />}
      footer={
        <>
          <ScanToggles />
          <ScreenLinks />
        </>
      }
    />
  );
}
