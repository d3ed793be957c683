import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, spacing } from '../../themes';

interface ActionFooterProps {
  children: ReactNode;
}

/** Keeps a screen's main actions at the bottom edge, outside its scrolling body. */
export default function ActionFooter({ children }: ActionFooterProps) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStyleHook(palette => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.cardOutline,
  },
}));
