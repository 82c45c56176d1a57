import type { GauntletWinMedal } from '@tornante/core/history/medal';

import { readActivity } from '../activities/activityDocuments';
import { runUserTransaction, type UserIdentity } from '../common/users';
import { readAchievements, writeAchievements } from './achievements';

export type GauntletWin = Pick<
  GauntletWinMedal,
  'activityId' | 'groupId' | 'gauntletName' | 'elapsedSec'
>;

/** Awards the user's medal for a Gauntlet, or withdraws it if `win` is null. Safe to repeat. */
export function setGauntletWinMedal(
  user: UserIdentity,
  gauntletId: string,
  win: GauntletWin | null,
): Promise<void> {
  const uid = user.authSubject;
  const id = `gauntletWin_${gauntletId}`;
  return runUserTransaction(user, async (transaction) => {
    const previous = await readAchievements(uid, transaction);
    const activity = win && (await readActivity(uid, win.activityId, transaction));
    const medals = previous.medals.filter((medal) => medal.id !== id);
    if (win && activity) {
      const { sport, startAt: createdAt, localDate } = activity;
      medals.push({ id, kind: 'gauntletWin', gauntletId, sport, createdAt, localDate, ...win });
    }
    writeAchievements(transaction, uid, previous, { ...previous, medals });
  });
}
