import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useSportWording } from '../../hooks/useSportWording';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

const FANNED_FILES: { extension: string; icon: IconName; angleDeg: number }[] = [
  { extension: 'GPX', icon: 'map', angleDeg: -10 },
  { extension: 'FIT', icon: 'pulse', angleDeg: 0 },
  { extension: 'TCX', icon: 'stopwatch', angleDeg: 10 },
];

function FileFan(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fan}>
      {FANNED_FILES.map(({ extension, icon, angleDeg }) => {
        const isFront = angleDeg === 0;
        const transform = [{ rotate: `${angleDeg}deg` }, { translateY: isFront ? 0 : 10 }];
        return (
          <View key={extension} style={[styles.file, isFront && styles.frontFile, { transform }]}>
            <Icon name={icon} size={30} color={isFront ? colors.onPrimary : colors.textTertiary} />
            <AppText
              variant="figureSmall"
              color={isFront ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1}
            >
              {extension}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function ImportIntro(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useSportWording();
  return (
    <>
      <View style={styles.hero}>
        <FileFan />
        <AppText role="heading" variant="title" align="center">
          {t('imports.intro.title', { context })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('imports.intro.description', { context })}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          icon="document-text"
          title={t('imports.intro.formatsTitle')}
          description={t('imports.intro.formatsDescription')}
        />
        <ListRow
          icon="archive"
          title={t('imports.intro.archiveTitle')}
          description={t('imports.intro.archiveDescription')}
        />
        <ListRow
          icon="copy"
          title={t('imports.intro.duplicatesTitle')}
          description={t('imports.intro.duplicatesDescription')}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  fan: { flexDirection: 'row', marginBottom: spacing.xxl },
  file: {
    width: 84,
    height: 104,
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  frontFile: {
    zIndex: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    ...shadows.glow,
  },
}));
