import { useTranslation } from 'react-i18next';
import {
  ActionFooter,
  formatHolderName,
  Notice,
  PillButton,
} from '../../components';
import { useHardwareBack, type ReaderStatus } from '../../hooks';
import type { Scan } from '../../types';
import CameraOverlay from './CameraOverlay';

interface CardFrontOverlayProps {
  holder: Pick<Scan, 'firstName' | 'lastName'>;
  readerStatus: ReaderStatus;
  onSkip(): void;
}

export default function CardFrontOverlay({
  holder,
  readerStatus,
  onSkip,
}: CardFrontOverlayProps) {
  const { t } = useTranslation();
  useHardwareBack(onSkip);
  return (
    <CameraOverlay
      readerStatus={readerStatus}
      header={
        <Notice
          icon="repeat"
          color="text"
          title={t('scan.cardFront.barcodeRead')}
          message={formatHolderName(holder, t)}
        />
      }
      footer={
        <ActionFooter>
          <PillButton
            variant="secondary"
            label={t('scan.cardFront.skip')}
            onPress={onSkip}
          />
        </ActionFooter>
      }
    />
  );
}
