import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton, ThemedText } from '../../components';
import { useAccessStatus, usePurchases } from '../../hooks';
import { spacing } from '../../themes';
import type { PurchaseKind } from '../../types';
import PurchaseNotice from './PurchaseNotice';

/** Subscribe, Buy lifetime and Restore, without the purchases already owned. */
export default function PurchaseControls() {
  const { t } = useTranslation();
  const status = useAccessStatus();
  const {
    products,
    noticeKind,
    pendingTransaction,
    canStartTransaction,
    startTransaction,
    isRetrying,
    retryStore,
  } = usePurchases();

  function getPurchaseLabel(kind: PurchaseKind): string {
    const action = t(`billing.buy.${kind}`);
    const product = products.find(candidate => candidate.kind === kind);
    if (product === undefined) {
      return action;
    }
    const { price, billingPeriod } = product;
    return t(`billing.pricedAction.${billingPeriod ?? 'once'}`, {
      action,
      price,
    });
  }

  function getButtonProps(transaction: PurchaseKind | 'restore') {
    return {
      isDisabled: !canStartTransaction,
      isBusy: pendingTransaction === transaction,
      onPress: () => startTransaction(transaction),
    };
  }

  const isSubscribed = status === 'subscribed';
  const hasLifetime = status === 'lifetime';
  return (
    <View style={styles.controls}>
      {noticeKind !== null && <PurchaseNotice kind={noticeKind} />}
      {noticeKind === 'unreachable' && (
        <PillButton
          variant="secondary"
          label={t('common.tryAgain')}
          isBusy={isRetrying}
          onPress={retryStore}
        />
      )}
      {!hasLifetime && !isSubscribed && (
        <PillButton
          label={getPurchaseLabel('subscription')}
          {...getButtonProps('subscription')}
        />
      )}
      {!hasLifetime && (
        <PillButton
          variant="secondary"
          label={getPurchaseLabel('lifetime')}
          {...getButtonProps('lifetime')}
        />
      )}
      <PillButton
        variant="secondary"
        label={t('billing.restore')}
        {...getButtonProps('restore')}
      />
      {!hasLifetime && (
        <ThemedText variant="caption" color="secondaryText" isCentered>
          {isSubscribed ? t('billing.upgradeTerms') : t('billing.terms')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
