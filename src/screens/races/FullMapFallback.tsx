import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/common/Skeleton';
import { UnavailableState } from '../../components/common/UnavailableState';
import type { ResourceView } from '../../hooks/useResource';
import { getErrorMessage } from '../../i18n/errorMessage';
import { RADII, SPACING } from '../../theme/tokens';
import { FullMapLayout } from './FullMapLayout';
import { isRefusal } from './refusal';

interface FullMapFallbackProps {
  title: string;
  resource: ResourceView<unknown>;
  /** Replaces the default, which is `navigation.goBack()`. */
  onBack?: () => void;
}

/** The whole of a `FullMapLayout` screen while its data is loading, or has failed to. */
export function FullMapFallback({ title, resource, onBack }: FullMapFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (resource.status !== 'error') {
    const footer = <SkeletonBlock height={56} radius={RADII.pill} style={styles.controls} />;
    return (
      <FullMapLayout title={title} subtitle="" map={null} onBack={onBack} footer={footer}>
        <Skeleton>
          <SkeletonBlock height={48} width="45%" />
          <SkeletonBlock height={56} radius={RADII.input} />
          <SkeletonBlock height={72} radius={RADII.input} />
          <SkeletonLine width="70%" />
        </Skeleton>
      </FullMapLayout>
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
      {isRefusal(resource.error) ? (
        <UnavailableState
          icon="eye-off-outline"
          title={t('races.replay.unavailableTitle')}
          description={getErrorMessage(resource.error)}
        />
      ) : (
        <ErrorState error={resource.error} onRetry={resource.refresh} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { marginTop: SPACING.md } });
