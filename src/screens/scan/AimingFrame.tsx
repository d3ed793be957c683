import { StyleSheet, View } from 'react-native';
import type { ReaderStatus } from '../../hooks';
import { createStyleHook, radii, spacing } from '../../themes';

const ASPECT_RATIOS = { barcode: 3.5, passport: 1.42, 'card-front': 1.586 };

interface AimingFrameProps {
  subject: ReaderStatus['subject'];
}

/** Centered on the preview, where the camera focuses and meters by default. */
export default function AimingFrame({ subject }: AimingFrameProps) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.area]}>
      <View style={[styles.frame, { aspectRatio: ASPECT_RATIOS[subject] }]} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  area: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  frame: {
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: palette.accent,
  },
}));
