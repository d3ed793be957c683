import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing } from '../../themes';
import ThemedText from '../texts/ThemedText';

// Above the buttons at the bottom of a screen, and below a verdict banner.
const BOTTOM_OFFSET = 190;

interface ToastProps {
  message: string;
}

export default function Toast({ message }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role="alert"
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ThemedText variant="label" color="background">
        {message}
      </ThemedText>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
