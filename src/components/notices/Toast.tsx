import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing } from '../../themes';
import ThemedText from '../texts/ThemedText';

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
    <View role="alert" style={[styles.toast, { top: insets.top + spacing.xs }]}>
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
