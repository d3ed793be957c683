import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import ThemedText from '../texts/ThemedText';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
}

interface FieldFrameProps extends FieldTexts {
  children: ReactNode;
}

export default function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.field}>
      <ThemedText variant="label">{label}</ThemedText>
      {children}
      {error !== undefined && (
        <ThemedText
          role="alert"
          aria-live="polite"
          variant="control"
          color="errorText"
        >
          {error}
        </ThemedText>
      )}
      {error === undefined && hint !== undefined && (
        <ThemedText variant="caption" color="secondaryText">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
