import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import ThemedText from '../texts/ThemedText';

interface DetailRowProps {
  label: string;
  value: string;
}

export default function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <ThemedText color="secondaryText">{label}</ThemedText>
      <ThemedText variant="label" style={styles.value}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
