import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { SourceLinkButtons } from '../../components/sources/SourceLinkButtons';
import { useResource } from '../../hooks/useResource';
import { useSportWording } from '../../hooks/useSportWording';
import { setIsProfileNew } from '../../stores/sessionStore';
import { sourceLinksStore } from '../../stores/sourceStore';
import { HistoryBenefits } from './HistoryBenefits';
import { OnboardingStep } from './OnboardingStep';

export function SourcesStep(): ReactElement {
  const { t } = useTranslation();
  const context = useSportWording();
  const links = useResource(sourceLinksStore);
  const hasLinked = links.status === 'ready' && links.data.length > 0;
  return (
    <OnboardingStep
      stepNumber={3}
      title={t('account.onboarding.sources.title')}
      description={t('account.onboarding.sources.description', { context })}
      bottomBar={
        <Button
          size="large"
          variant={hasLinked ? 'primary' : 'secondary'}
          label={t(`account.onboarding.sources.${hasLinked ? 'finish' : 'skip'}`)}
          onPress={() => setIsProfileNew(false)}
        />
      }
    >
      <HistoryBenefits />
      <SourceLinkButtons />
    </OnboardingStep>
  );
}
