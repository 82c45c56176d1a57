import { useNavigation } from '@react-navigation/native';
import { isPremium } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSportWording } from '../../hooks/useSportWording';
import type { ScreenProps } from '../../navigation/paramLists';
import { useUser } from '../../stores/sessionStore';
import { BenefitList } from './BenefitList';
import { ManageSubscription } from './ManageSubscription';
import { OfferBar } from './OfferBar';
import { PLAN_LIMITS } from './planLimits';
import { PremiumHero } from './PremiumHero';

export function PremiumScreen({ route }: ScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useSportWording();
  const { formatDate } = useFormatters();
  const user = useUser();
  const isActive = isPremium(user, useNow());
  const endDate = user.premiumUntil === null ? '' : formatDate(user.premiumUntil);
  const topic = isActive ? 'active' : (route.params?.reason ?? 'general');

  return (
    <Screen
      header={<ScreenHeader title={t('premium.name')} />}
      bottomBar={
        isActive ? (
          <Button size="large" label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <OfferBar />
        )
      }
    >
      {!isActive && user.premiumUntil !== null && (
        <Notice
          tone="warning"
          icon="time"
          title={t('premium.notices.expired.title', { date: endDate })}
          message={t('premium.notices.expired.message')}
        />
      )}
      <PremiumHero
        headline={
          topic === 'general' || topic === 'friendReplay'
            ? t(`premium.headline.${topic}`, { context })
            : t(`premium.headline.${topic}`)
        }
        lead={t(`premium.lead.${topic}`, { ...PLAN_LIMITS, date: endDate })}
      />
      <BenefitList isUnlocked={isActive} />
      {isActive && <ManageSubscription />}
    </Screen>
  );
}
