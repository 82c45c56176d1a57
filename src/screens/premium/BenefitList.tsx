import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useSportWording } from '../../hooks/useSportWording';
import { useTheme } from '../../theme/useTheme';
import { PLAN_LIMITS } from './planLimits';

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useSportWording();
  const benefits = [
    {
      icon: 'sparkles',
      title: t('premium.benefits.coach', PLAN_LIMITS),
      freeText: t('premium.benefits.coachFree', PLAN_LIMITS),
    },
    {
      icon: 'play',
      title: t('premium.benefits.friendReplay', { context }),
      freeText: t('premium.benefits.friendReplayFree'),
    },
    {
      icon: 'map',
      title: t('premium.benefits.routes'),
      freeText: t('premium.benefits.routesFree', PLAN_LIMITS),
    },
  ] as const;
  return (
    <ListGroup
      title={t('premium.benefits.title')}
      footer={isUnlocked ? undefined : t('premium.benefits.footer')}
    >
      {benefits.map(({ icon, title, freeText }) => (
        <ListRow
          key={icon}
          icon={icon}
          title={title}
          description={isUnlocked ? undefined : freeText}
          trailing={isUnlocked && <Icon name="checkmark-circle" size={22} color={colors.success} />}
        />
      ))}
    </ListGroup>
  );
}
