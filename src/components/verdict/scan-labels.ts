import type { TFunction } from 'i18next';
import type { Scan } from '../../types';

export function formatHolderName(
  { firstName, lastName }: Pick<Scan, 'firstName' | 'lastName'>,
  t: TFunction,
): string {
  const fullName = [firstName, lastName].filter(Boolean).join(' ');
  return fullName || t('common.document.nameUnread');
}

export function formatAge({ ageAtScan }: Scan, t: TFunction): string {
  return ageAtScan === null
    ? t('common.document.ageUnread')
    : t('common.document.age', { age: ageAtScan });
}

export function formatDecision(
  { verdict, decision }: Scan,
  t: TFunction,
): string {
  const isOverride = verdict === 'fail' && decision === 'admitted';
  return t(`common.decision.${isOverride ? 'override' : (decision ?? 'none')}`);
}
