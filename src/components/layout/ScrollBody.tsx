import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../themes';

interface ScrollBodyProps {
  isCentered?: boolean;
  children: ReactNode;
}

export default function ScrollBody({
  isCentered = false,
  children,
}: ScrollBodyProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  centered: { justifyContent: 'center' },
});
