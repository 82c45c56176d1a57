import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { RankingRow } from '../../components/leaderboard/RankingRow';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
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
    <BottomSheet isScrollable={false} title={t('territories.ranking.title')} {...sheetProps}>
      <FlatList
        data={holders}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="detail" color="textSecondary" style={styles.hint}>
            {t('territories.ranking.hint')}
          </AppText>
        }
        renderItem={({ item: holder }) => (
          <RankingRow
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
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  hint: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
