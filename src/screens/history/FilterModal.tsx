import { useTranslation } from 'react-i18next';
import {
  ActionFooter,
  FullScreenModal,
  PillButton,
  ScrollBody,
  SelectField,
} from '../../components';
import {
  DECISION_FILTERS,
  DOCUMENT_TYPES,
  FLAG_CODES,
  VERDICTS,
} from '../../constants';
import type { HistoryFilters } from '../../hooks';
import DateBoundField from './DateBoundField';

interface FilterModalProps {
  filters: HistoryFilters;
  matchCount: number;
  onClose(): void;
}

/** Each change applies immediately, so closing the modal discards nothing. */
export default function FilterModal({
  filters,
  matchCount,
  onClose,
}: FilterModalProps) {
  const { t } = useTranslation();
  const { dateRange, scanFilter, setRangeDate, updateFieldFilters } = filters;
  const anyLabel = t('history.filters.any');
  return (
    <FullScreenModal title={t('history.filters.title')} onClose={onClose}>
      <ScrollBody>
        <DateBoundField
          label={t('history.filters.fromDate')}
          hint={
            filters.isTonight ? t('history.filters.replacesTonight') : undefined
          }
          date={dateRange.fromDate}
          onChange={date => setRangeDate('fromDate', date)}
        />
        <DateBoundField
          label={t('history.filters.toDate')}
          hint={
            filters.isDateRangeReversed
              ? t('history.filters.reversedRange')
              : undefined
          }
          date={dateRange.toDate}
          onChange={date => setRangeDate('toDate', date)}
        />
        <SelectField
          label={t('history.filters.verdict')}
          options={[null, ...VERDICTS]}
          getOptionLabel={verdict =>
            verdict ? t(`common.verdict.${verdict}`) : anyLabel
          }
          value={scanFilter.verdict}
          onChange={verdict => updateFieldFilters({ verdict })}
        />
        <SelectField
          label={t('history.filters.flag')}
          options={[null, ...FLAG_CODES]}
          getOptionLabel={flagCode =>
            flagCode ? t(`common.flag.${flagCode}`) : anyLabel
          }
          value={scanFilter.flagCode}
          onChange={flagCode => updateFieldFilters({ flagCode })}
        />
        <SelectField
          label={t('history.docType')}
          options={[null, ...DOCUMENT_TYPES]}
          getOptionLabel={docType =>
            docType ? t(`common.docType.${docType}`) : anyLabel
          }
          value={scanFilter.docType}
          onChange={docType => updateFieldFilters({ docType })}
        />
        <SelectField
          label={t('history.decision')}
          options={[null, ...DECISION_FILTERS]}
          getOptionLabel={decision =>
            decision ? t(`common.decision.${decision}`) : anyLabel
          }
          value={scanFilter.decision}
          onChange={decision => updateFieldFilters({ decision })}
        />
      </ScrollBody>
      <ActionFooter>
        <PillButton
          label={t('history.filters.showMatches', { count: matchCount })}
          onPress={onClose}
        />
      </ActionFooter>
    </FullScreenModal>
  );
}
