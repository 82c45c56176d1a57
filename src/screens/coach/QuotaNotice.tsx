import { useNavigation } from '@react-navigation/native';
import type { CoachQuota } from '@tornante/core/coach/coachQuota';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { useFormatters } from '../../hooks/useFormatters';

/** For a quota that is used up. */
export function QuotaNotice({
  quota: { plan, limit, resetsAt },
}: {
  quota: CoachQuota;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateTime } = useFormatters();
  if (plan === 'premium') {
    return (
      <Notice
        icon="time"
        title={t('coach.quota.dailyCapTitle')}
        message={t('coach.quota.dailyCapMessage', { time: formatDateTime(resetsAt) })}
      />
    );
  }
  return (
    <Notice
      tone="primary"
      icon="star"
      title={t('coach.quota.usedUpTitle')}
      message={t('coach.quota.usedUpMessage', { limit, date: formatDate(resetsAt) })}
      action={{
        label: t('coach.quota.seePremium'),
        onPress: () => navigation.navigate('Premium', { reason: 'coach' }),
      }}
    />
  );
}
