import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/common/Notice';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/common/Skeleton';
import { useResource } from '../../hooks/useResource';
import { getErrorMessage } from '../../i18n/errorMessage';
import { premiumOfferStore } from '../../stores/premiumStore';
import { RADII } from '../../theme/tokens';
import { PurchaseBar } from './PurchaseBar';

/** The store's offer, or the reason why there is none. */
export function OfferBar(): ReactElement {
  const { t } = useTranslation();
  const offer = useResource(premiumOfferStore);
  if (offer.status === 'loading') {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={56} radius={RADII.pill} />
        <SkeletonLine width="70%" />
        <SkeletonLine width="55%" />
      </Skeleton>
    );
  }
  if (offer.status === 'error') {
    return (
      <Notice
        icon="cloud-offline"
        title={t('premium.notices.priceErrorTitle')}
        message={getErrorMessage(offer.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: offer.refresh }}
      />
    );
  }
  if (offer.data) return <PurchaseBar offer={offer.data} />;
  return (
    <Notice
      title={t('premium.notices.unavailable.title')}
      message={t('premium.notices.unavailable.message')}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center' } });
