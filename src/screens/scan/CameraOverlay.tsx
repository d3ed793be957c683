import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReaderStatus } from '../../hooks';
import { createStyleHook, spacing } from '../../themes';
import AimingFrame from './AimingFrame';
import ReaderPrompt from './ReaderPrompt';

interface CameraOverlayProps {
  header: ReactNode;
  footer: ReactNode;
  /** Null while the camera is off. */
  readerStatus: ReaderStatus | null;
}

/** Panels above and below the preview. Taps between them reach the camera. */
export default function CameraOverlay({
  header,
  footer,
  readerStatus,
}: CameraOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A new key restarts the delay before the prompt turns into a hint.
  const promptKey = `${readerStatus?.subject}-${isFocused}`;
  return (
    <View style={styles.overlay}>
      {readerStatus && <AimingFrame subject={readerStatus.subject} />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.headerContent}
        >
          {header}
        </ScrollView>
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false}>
          {readerStatus && (
            <ReaderPrompt key={promptKey} status={readerStatus} />
          )}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

// With large system text, the status and prompt scroll and the controls stay visible.
const useStyles = createStyleHook(palette => ({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  header: { maxHeight: '40%', backgroundColor: palette.overlay },
  headerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: { maxHeight: '49%', backgroundColor: palette.overlay },
}));
