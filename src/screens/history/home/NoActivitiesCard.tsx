import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DuskBackdrop } from '../../../components/artwork/DuskBackdrop';
import { SportFigure } from '../../../components/artwork/SportFigure';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { SourceLinkButtons } from '../../../components/sources/SourceLinkButtons';
import { useResource } from '../../../hooks/useResource';
import { useSportWording } from '../../../hooks/useSportWording';
import { useUser } from '../../../stores/sessionStore';
import { sourceLinksStore } from '../../../stores/sourceStore';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useImportAction } from '../useImportAction';

export function NoActivitiesCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sport } = useUser();
  const context = useSportWording();
  const importAction = useImportAction();
  const links = useResource(sourceLinksStore);
  const isSyncing =
    links.status === 'ready' && links.data.some(({ status }) => status === 'syncing');
  return (
    <Card padding="none">
      <View style={styles.hero}>
        <DuskBackdrop />
        <View style={styles.texts}>
          <AppText role="heading" variant="figure" color="onOverlay">
            {t(isSyncing ? 'history.home.syncingTitle' : 'history.home.emptyTitle')}
          </AppText>
          <AppText variant="detail" color="onOverlay">
            {t('history.home.emptyDescription', { context })}
          </AppText>
        </View>
        <SportFigure sport={sport} color={colors.primary} size={84} />
      </View>
      <View style={styles.actions}>
        <Button {...importAction} />
        <SourceLinkButtons variant="outline" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  texts: { flex: 1, gap: SPACING.xs },
  actions: { gap: SPACING.md, padding: SPACING.lg },
});
