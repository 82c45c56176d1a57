import { getFirstName } from '@tornante/core/users/nameParts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../stores/sessionStore';

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const name = getFirstName(useUser().displayName);
  const dayPart = getDayPart(useNow().getHours());
  return (
    <AppText role="heading" variant="title" numberOfLines={2}>
      {t(`history.home.greeting.${dayPart}`, { name })}
    </AppText>
  );
}
