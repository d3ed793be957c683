import { useWindowDimensions, View } from 'react-native';
import type { ReaderStatus } from '../../hooks/useDocumentReader';
import { createStyleHook, radii, spacing } from '../../themes';

const ASPECT_RATIOS = { barcode: 3, passport: 1.42, 'card-front': 1.586 };

interface AimingFrameProps {
  subject: ReaderStatus['subject'];
}

export default function AimingFrame({ subject }: AimingFrameProps) {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  return (
    <View style={styles.area}>
      <View
        style={[
          styles.frame,
          { width, maxHeight: width / ASPECT_RATIOS[subject] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  frame: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: palette.accent,
  },
}));
