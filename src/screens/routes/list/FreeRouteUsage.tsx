import { useNavigation } from '@react-navigation/native';
import { MAX_FREE_ROUTE_COUNT } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { TextLink } from '../../../components/common/TextLink';
import { SPACING } from '../../../theme/tokens';

export function FreeRouteUsage({ routeCount }: { routeCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {routeCount > MAX_FREE_ROUTE_COUNT
          ? t('routes.overFreeLimit')
          : t('routes.freeUsage', { routeCount, maxRouteCount: MAX_FREE_ROUTE_COUNT })}
      </AppText>
      <TextLink
        label={t('routes.getUnlimited')}
        onPress={() => navigation.navigate('Premium', { reason: 'routeLimit' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
