import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MessagePanel, RecordList, ScrollBody } from '../../components';
import { useFilteredScans, useHistoryFilters } from '../../hooks';
import type { Scan } from '../../types';
import StorageNotices from '../errors/StorageNotices';
import FilterModal from './FilterModal';
import FilterToolbar from './FilterToolbar';
import ScanRow from './ScanRow';

interface FilterableScanListProps {
  /** A stable reference keeps the rows from rendering on each keystroke. */
  onSelectScan(scan: Scan): void;
}

export default function FilterableScanList({
  onSelectScan,
}: FilterableScanListProps) {
  const { t } = useTranslation();
  const filters = useHistoryFilters();
  const { scans, appliedFilter, totalCount } = useFilteredScans(
    filters.scanFilter,
  );
  const [isFilterModalOpen, setIsFilterModalOpen] = useState(false);

  function openFilterModal() {
    Keyboard.dismiss();
    setIsFilterModalOpen(true);
  }

  if (totalCount === 0) {
    return (
      <ScrollBody isCentered>
        <MessagePanel
          icon="clock"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
        <StorageNotices />
      </ScrollBody>
    );
  }
  return (
    <>
      <FilterToolbar
        filters={filters}
        matchCount={scans.length}
        totalCount={totalCount}
        onOpenFilters={openFilterModal}
      />
      <RecordList
        // A new filter remounts the list, which starts it at the first row.
        key={JSON.stringify(appliedFilter)}
        records={scans}
        renderRecord={scan => <ScanRow scan={scan} onPress={onSelectScan} />}
        emptyState={
          <MessagePanel
            icon="search"
            title={t('history.noMatches.title')}
            message={t('history.noMatches.message')}
          />
        }
      />
      {isFilterModalOpen && (
        <FilterModal
          filters={filters}
          matchCount={scans.length}
          onClose={() => setIsFilterModalOpen(false)}
        />
      )}
    </>
  );
}
