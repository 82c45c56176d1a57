import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PremiumOffer } from '../../adapters/billing';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { showToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useIsOffline } from '../../stores/networkStore';
import { purchasePremium, restorePremium, type BillingOutcome } from '../../stores/premiumStore';
import { SPACING } from '../../theme/tokens';

type Result = { outcome: BillingOutcome } | { error: unknown };

const NOTICE_STYLES = {
  pending: { tone: 'warning', icon: 'time' },
  unconfirmed: { tone: 'warning', icon: 'time' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
  nothingToRestore: { tone: 'neutral', icon: 'information-circle' },
} as const;

function ResultNotice({ result }: { result: Result }): ReactNode {
  const { t } = useTranslation();
  if ('error' in result) {
    return (
      <Notice
        {...NOTICE_STYLES.failed}
        title={t('premium.notices.errorTitle')}
        message={getErrorMessage(result.error)}
      />
    );
  }
  const { outcome } = result;
  if (outcome === 'active') return null;
  return (
    <Notice
      {...NOTICE_STYLES[outcome]}
      title={t(`premium.notices.${outcome}.title`)}
      message={t(`premium.notices.${outcome}.message`)}
    />
  );
}

export function PurchaseBar({ offer }: { offer: PremiumOffer }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<Result | null>(null);
  // An order that the store has accepted must not be placed again, whatever a later restore reports.
  const [isOrderOpen, setIsOrderOpen] = useState(false);

  async function showOutcome(request: Promise<BillingOutcome>): Promise<void> {
    setResult(null);
    const outcome = await request;
    setResult({ outcome });
    if (outcome === 'pending' || outcome === 'unconfirmed') setIsOrderOpen(true);
    if (outcome === 'active') showToast('success', t('premium.unlocked'));
  }

  const options = { onError: (error: unknown) => setResult({ error }) };
  const purchase = useAction(() => showOutcome(purchasePremium(offer.store)), options);
  const restore = useAction(() => showOutcome(restorePremium()), options);

  return (
    <>
      {result && <ResultNotice result={result} />}
      <Button
        size="large"
        label={t('premium.subscribe', { price: offer.monthlyPrice })}
        isLoading={purchase.isPending}
        isDisabled={isOffline || restore.isPending || isOrderOpen}
        onPress={purchase.run}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('premium.renewal', { store: t(`premium.stores.${offer.store}`) })}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={t('premium.restore')}
          isLoading={restore.isPending}
          isDisabled={isOffline || purchase.isPending}
          onPress={restore.run}
          style={styles.restore}
        />
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, which would leave wide gaps around the row.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
  restore: { paddingHorizontal: SPACING.sm },
});
