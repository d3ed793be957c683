import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipButton,
  SearchField,
  TextButton,
  ThemedText,
} from '../../components';
import type { HistoryFilters } from '../../hooks';
import { spacing } from '../../themes';

interface FilterToolbarProps {
  filters: HistoryFilters;
  matchCount: number;
  totalCount: number;
  onOpenFilters(): void;
}

export default function FilterToolbar({
  filters,
  matchCount,
  totalCount,
  onOpenFilters,
}: FilterToolbarProps) {
  const { t } = useTranslation();
  const { isFiltered, isTonight, selectionCount } = filters;
  return (
    <View style={styles.toolbar}>
      <SearchField
        label={t('history.search')}
        value={filters.scanFilter.lastNameQuery}
        onChange={lastNameQuery =>
          filters.updateFieldFilters({ lastNameQuery })
        }
      />
      <View style={styles.buttons}>
        <ChipButton
          role="checkbox"
          aria-checked={isTonight}
          icon={isTonight ? 'check' : 'clock'}
          label={t('history.tonight')}
          isActive={isTonight}
          onPress={filters.toggleTonight}
        />
        <ChipButton
          icon="filter"
          label={
            selectionCount > 0
              ? t('history.filters.titleWithCount', { selectionCount })
              : t('history.filters.title')
          }
          isActive={selectionCount > 0}
          onPress={onOpenFilters}
        />
        {isFiltered && (
          <TextButton
            label={t('history.clear')}
            onPress={filters.clearFilters}
          />
        )}
      </View>
      <ThemedText
        testID="scan-count"
        aria-live="polite"
        variant="control"
        color="secondaryText"
      >
        {isFiltered
          ? t('history.matchCount', { matchCount, count: totalCount })
          : t('history.totalCount', { count: totalCount })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
