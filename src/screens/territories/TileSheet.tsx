import { useNavigation } from '@react-navigation/native';
import { assignRanks } from '@tornante/core/social/ranking';
import {
  countPassesToWin,
  PASS_LIFETIME_DAYS,
  type TerritoryTile,
} from '@tornante/core/territories/territory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/common/BottomSheet';
import { Notice } from '../../components/common/Notice';
import { SectionTitle } from '../../components/common/SectionTitle';
import { RankingRow } from '../../components/leaderboard/RankingRow';
import type { WordingContext } from '../../i18n/sportWording';
import { useUser } from '../../stores/sessionStore';
import type { Holder } from './useHolders';

/** Few enough that the sheet leaves the map in view. The user is listed in any case. */
const LISTED_LEADER_COUNT = 3;

interface TileSheetProps {
  tile: TerritoryTile;
  holders: Holder[];
  context: WordingContext;
  onClose: () => void;
}

/** The members with a pass through `tile`: its holder, then the others by their passes. */
function rankContenders(
  tile: TerritoryTile,
  holders: Holder[],
): (Holder & { passCount: number })[] {
  const contenders = holders
    .map((holder) => ({
      ...holder,
      passCount: tile.passCountsByUid[holder.userId] ?? 0,
      passesToWin: countPassesToWin(tile, holder.userId),
    }))
    .filter(({ passCount }) => passCount > 0)
    .sort((a, b) => a.passesToWin - b.passesToWin);
  return assignRanks(contenders, ({ passesToWin }) => passesToWin);
}

export function TileSheet({ tile, holders, context, onClose }: TileSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUser().authSubject;
  const contenders = rankContenders(tile, holders);
  const [holder, closestRival] = contenders;
  const listedContenders = contenders.filter(
    ({ userId }, index) => index < LISTED_LEADER_COUNT || userId === uid,
  );
  const isOwn = tile.holderUserId === uid;

  function describeContest(): string {
    if (!isOwn) return t('territories.tile.toWin', { context, count: countPassesToWin(tile, uid) });
    if (!closestRival) return t('territories.tile.unchallenged', { days: PASS_LIFETIME_DAYS });
    return t('territories.tile.lead', { count: countPassesToWin(tile, closestRival.userId) });
  }

  function openProfile(memberUid: string): void {
    onClose();
    navigation.navigate('MemberProfile', { uid: memberUid });
  }

  return (
    <BottomSheet
      isVisible
      title={
        isOwn
          ? t('territories.tile.ownTitle')
          : t('territories.tile.title', { name: holder?.displayName })
      }
      onClose={onClose}
    >
      <Notice
        tone={isOwn ? 'success' : 'primary'}
        icon={isOwn ? 'shield-checkmark' : 'flag'}
        message={describeContest()}
      />
      <SectionTitle
        variant="overline"
        title={t('territories.tile.passes', { days: PASS_LIFETIME_DAYS })}
      />
      <View>
        {listedContenders.map((contender) => (
          <RankingRow
            key={contender.userId}
            item={{
              ...contender,
              id: contender.userId,
              name: contender.displayName,
              valueText: t('territories.passCount', { count: contender.passCount }),
              detail: contender === holder ? t('territories.tile.holder') : undefined,
              fraction: contender.passCount / tile.passCount,
            }}
            onPress={({ id }) => openProfile(id)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
