import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { RankingRow } from '../../components/leaderboard/RankingRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { Holder } from './useHolders';

interface RankingSheetProps {
  isVisible: boolean;
  holders: Holder[];
  onSelectHolder: (holder: Holder) => void;
  onClose: () => void;
}

export function RankingSheet({
  holders,
  onSelectHolder,
  ...sheetProps
}: RankingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <BottomSheet title={t('territories.ranking.title')} {...sheetProps}>
      <View>
        {holders.map((holder) => (
          <RankingRow
            key={holder.userId}
            item={{
              ...holder,
              id: holder.userId,
              name: holder.displayName,
              valueText: t('territories.tileCount', { count: holder.heldTileCount }),
              detail: t('territories.ranking.passedTiles', {
                tileCount: formatNumber(holder.passedTileCount),
              }),
              fraction: holder.heldTileCount / holders[0].heldTileCount,
            }}
            onPress={() => onSelectHolder(holder)}
          />
        ))}
      </View>
      <AppText variant="detail" color="textSecondary" align="center">
        {t('territories.ranking.hint')}
      </AppText>
    </BottomSheet>
  );
}
