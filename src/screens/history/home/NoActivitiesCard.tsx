import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { SourceLinkButtons } from '../../../components/sources/SourceLinkButtons';
import { useSportWording } from '../../../hooks/useSportWording';
import { useUser } from '../../../stores/sessionStore';
import { SPACING } from '../../../theme/tokens';
import { useImportAction } from '../useImportAction';

export function NoActivitiesCard(): ReactElement {
  const { t } = useTranslation();
  const { sport } = useUser();
  const context = useSportWording();
  const importAction = useImportAction();
  return (
    <Card padding="none">
      <EmptyState
        icon={SPORT_ICONS[sport]}
        title={t('history.home.emptyTitle')}
        description={t('history.home.emptyDescription', { context })}
        style={styles.emptyState}
      >
        <Button {...importAction} style={styles.importButton} />
        <SourceLinkButtons />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xl },
  importButton: { marginBottom: SPACING.xs },
});
