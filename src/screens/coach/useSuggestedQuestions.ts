import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/common/Icon';
import { useSportWording } from '../../hooks/useSportWording';

export function useSuggestedQuestions(): { text: string; icon: IconName }[] {
  const { t } = useTranslation();
  const context = useSportWording();
  return [
    { text: t('coach.suggestions.pushOrRest'), icon: 'battery-half' },
    { text: t('coach.suggestions.trend'), icon: 'trending-up' },
    { text: t('coach.suggestions.load'), icon: 'bar-chart' },
    {
      text: t('coach.suggestions.focus', { context }),
      icon: context === 'ride' ? 'flash' : 'pulse',
    },
  ];
}
