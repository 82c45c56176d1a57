import { sumValues } from '@tornante/core/numeric/statistics';
import { getFirstName } from '@tornante/core/users/nameParts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { MapPanel } from '../../components/common/MapPanel';
import { StatGrid } from '../../components/common/StatGrid';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Holder } from './useHolders';

const LEGEND_HOLDER_COUNT = 4;

interface StandingsPanelProps extends Pick<ViewProps, 'onLayout'> {
  holders: Holder[];
  onOpenRanking: () => void;
}

export function StandingsPanel({
  holders,
  onOpenRanking,
  onLayout,
}: StandingsPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const ownHolder = holders.find(({ isOwn }) => isOwn);
  const ownTileCount = ownHolder?.heldTileCount ?? 0;
  const totalTileCount = sumValues(holders.map(({ heldTileCount }) => heldTileCount));
  const tileHolders = holders.filter(({ heldTileCount }) => heldTileCount > 0);

  return (
    <MapPanel onLayout={onLayout} style={styles.panel}>
      <StatGrid
        stats={[
          { label: t('territories.summary.heldTiles'), value: formatNumber(ownTileCount) },
          {
            label: t('territories.summary.rank'),
            value: ownHolder ? `#${ownHolder.rank}` : formatNumber(null),
          },
          {
            label: t('territories.summary.share'),
            value: formatNumber((100 * ownTileCount) / totalTileCount),
            unit: '%',
          },
        ]}
      />
      <View aria-hidden style={styles.shareBar}>
        {tileHolders.map(({ userId, color, heldTileCount }) => (
          <View key={userId} style={{ flex: heldTileCount, backgroundColor: color }} />
        ))}
      </View>
      <View style={styles.footer}>
        <View style={styles.legend}>
          {tileHolders
            .slice(0, LEGEND_HOLDER_COUNT)
            .map(({ userId, color, displayName, isOwn }) => (
              <View key={userId} style={styles.legendItem}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <AppText
                  variant="label"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.name}
                >
                  {isOwn ? t('common.you') : getFirstName(displayName)}
                </AppText>
              </View>
            ))}
        </View>
        <Button
          label={t('territories.ranking.open')}
          icon="podium"
          variant="secondary"
          size="small"
          onPress={onOpenRanking}
        />
      </View>
    </MapPanel>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  panel: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.sheet },
  shareBar: { height: 8, flexDirection: 'row', borderRadius: radii.pill, overflow: 'hidden' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendItem: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingEnd: spacing.xs,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  name: { flexShrink: 1 },
}));
