import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { SourceLinkButtons } from '../../components/sources/SourceLinkButtons';
import { useSportWording } from '../../hooks/useSportWording';
import { setProfileTransition } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';
import { HairpinArtwork } from './HairpinArtwork';
import { OnboardingStep } from './OnboardingStep';

export function SourcesStep(): ReactElement {
  const { t } = useTranslation();
  const context = useSportWording();
  const [hasLinked, setHasLinked] = useState(false);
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
          onPress={() => setProfileTransition('none')}
        />
      }
    >
      <View style={styles.artwork}>
        <HairpinArtwork />
      </View>
      <SourceLinkButtons onLinked={() => setHasLinked(true)} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ artwork: { height: 200, marginHorizontal: -SPACING.gutter } });
