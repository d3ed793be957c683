import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import ScrollBody from '../layout/ScrollBody';

interface RecordListProps<Item> {
  records: Item[];
  renderRecord(record: Item): ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list. Row heights vary with the text, so there is no `getItemLayout`. */
export default function RecordList<Item extends { id: string }>({
  records,
  renderRecord,
  emptyState,
}: RecordListProps<Item>) {
  if (records.length === 0) {
    return <ScrollBody isCentered>{emptyState}</ScrollBody>;
  }
  return (
    <FlatList
      data={records}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderRecord(item)}</View>
      )}
      initialNumToRender={8}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      testID="record-list"
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
