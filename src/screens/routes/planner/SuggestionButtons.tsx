import type { RouteRequest } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { SPACING } from '../../../theme/tokens';
import type { SuggestionSource } from './useSuggestion';

interface SuggestionButtonsProps {
  request: RouteRequest;
  onOpen: (source: SuggestionSource) => void;
}

/** The ways to a route that need no taps on the map. */
export function SuggestionButtons({ request, onOpen }: SuggestionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasStart = request.waypoints.length > 0;
  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant="secondary"
        icon="sync"
        label={t(hasStart ? 'routes.roundTrip.openFromPoint' : 'routes.roundTrip.title')}
        onPress={() => onOpen('roundTrip')}
        style={styles.button}
      />
      {!hasStart && (
        <Button
          size="small"
          variant="secondary"
          icon="time-outline"
          label={t(`routes.repeat.title.${request.sport}`)}
          onPress={() => onOpen('activity')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.lg,
  },
  button: { flexGrow: 1 },
});
