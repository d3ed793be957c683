import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components';
import { createStyleHook, spacing } from '../../themes';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export default function SettingsSection({
  title,
  children,
}: SettingsSectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <ThemedText role="heading" variant="heading" color="accentText">
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  section: {
    gap: spacing.md,
    paddingBottom: spacing.xl,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
}));
