import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { usePalette } from '../../themes';
import TitleBar from '../headers/TitleBar';
import ScreenFrame from '../layout/ScreenFrame';

interface FullScreenModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Visible while mounted. The screen below keeps its state and scroll position. */
export default function FullScreenModal({
  title,
  onClose,
  children,
}: FullScreenModalProps) {
  const palette = usePalette();
  return (
    <Modal
      animationType="fade"
      backdropColor={palette.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScreenFrame>
        <TitleBar title={title} onBack={onClose} />
        {children}
      </ScreenFrame>
    </Modal>
  );
}
