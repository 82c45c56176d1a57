import { SOURCE_PROVIDERS } from '@tornante/core/history/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import type { ButtonVariant } from '../common/Button';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { LinkButton } from './LinkButton';
import { SourcesNotice } from './SourcesNotice';
import { SyncCard } from './SyncCard';
import { useSources } from './useSources';

interface SourceLinkButtonsProps {
  variant?: ButtonVariant;
  onLinked?: () => void;
}

/** A link button for each source. A linked source shows its sync instead. Needs a profile. */
export function SourceLinkButtons({ variant, onLinked }: SourceLinkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sources = useSources();

  function renderContent(): ReactElement | ReactElement[] {
    if (sources.status === 'loading') {
      return (
        <Skeleton style={styles.list}>
          {SOURCE_PROVIDERS.map((provider) => (
            <SkeletonBlock key={provider} height={50} radius={RADII.pill} />
          ))}
        </Skeleton>
      );
    }
    if (sources.status === 'error') return <SourcesNotice onRetry={sources.refresh} />;
    if (sources.data.length === 0) return <SourcesNotice />;
    return sources.data.map(({ link, ...source }) =>
      link ? (
        <SyncCard key={source.provider} link={link} />
      ) : (
        <LinkButton
          key={source.provider}
          source={source}
          variant={variant}
          icon="link"
          label={t('sources.linkSource', { name: source.displayName })}
          onLinked={onLinked}
        />
      ),
    );
  }

  return <View style={styles.list}>{renderContent()}</View>;
}

const styles = StyleSheet.create({ list: { alignSelf: 'stretch', gap: SPACING.md } });
