import { useNavigation } from '@react-navigation/native';

import type { RankingItem } from '../../components/leaderboard/rankingItem';

export function useOpenProfile(): (item: Pick<RankingItem, 'id'>) => void {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate('MemberProfile', { uid: id });
}
