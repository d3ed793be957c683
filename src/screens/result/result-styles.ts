import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';

/** Shared with the preview, so that the banner does not move when Result replaces it. */
export const resultStyles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
