import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../themes';

interface CardProps {
  children: ReactNode;
}

export default function Card({ children }: CardProps) {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createStyleHook(palette => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.cardOutline,
    backgroundColor: palette.quietCard,
  },
}));
