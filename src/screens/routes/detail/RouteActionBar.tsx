import { useNavigation } from '@react-navigation/native';
import { COURSE_FORMATS } from '@tornante/core/routes/export/courseFile';
import type { Route } from '@tornante/core/routes/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../../components/common/ActionSheet';
import { Button } from '../../../components/common/Button';
import { useAction } from '../../../hooks/useAction';
import { exportRoute } from '../../../stores/routeStore';
import { SPACING } from '../../../theme/tokens';

const FORMAT_ICONS = { fit: 'navigate-outline', gpx: 'map-outline' } as const;

export function RouteActionBar({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const exportAction = useAction(exportRoute, { worksOffline: true });
  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('routes.detail.edit')}
        accessibilityLabel={t('routes.detail.editLabel')}
        onPress={() => navigation.navigate('RoutePlanner', { routeId: route.id })}
      />
      <Button
        icon="share-outline"
        label={t('routes.detail.export')}
        isLoading={exportAction.isPending}
        onPress={() => setIsChoosingFormat(true)}
        style={styles.mainButton}
      />
      <ActionSheet
        isVisible={isChoosingFormat}
        title={t('routes.detail.exportTitle')}
        onClose={() => setIsChoosingFormat(false)}
        actions={COURSE_FORMATS.map((format) => ({
          icon: FORMAT_ICONS[format],
          label: t(`routes.detail.format.${format}`),
          description: t(`routes.detail.formatDescription.${format}`),
          onPress: () => void exportAction.run(route, format),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
