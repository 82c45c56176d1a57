export const FREE_QUESTIONS_PER_MONTH = 5;
export const PREMIUM_QUESTIONS_PER_DAY = 30;

/** Questions asked in one UTC month (`yyyy-MM`) and on one UTC day (`yyyy-MM-dd`). */
export interface CoachUsage {
  month: string | null;
  monthCount: number;
  day: string | null;
  dayCount: number;
}

export interface CoachQuota {
  plan: 'free' | 'premium';
  limit: number;
  remainingCount: number;
  resetsAt: string;
}

function getUtcMonth(instant: Date): string {
  return instant.toISOString().slice(0, 7);
}

function getUtcDay(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Restarts each count whose period has ended. */
function advanceUsage(usage: CoachUsage, now: Date): CoachUsage {
  const [month, day] = [getUtcMonth(now), getUtcDay(now)];
  return {
    month,
    monthCount: usage.month === month ? usage.monthCount : 0,
    day,
    dayCount: usage.day === day ? usage.dayCount : 0,
  };
}

export function countQuestion(usage: CoachUsage, now: Date): CoachUsage {
  const current = advanceUsage(usage, now);
  return { ...current, monthCount: current.monthCount + 1, dayCount: current.dayCount + 1 };
}

/** Refunds only the periods in which the question was counted. */
export function refundQuestion(usage: CoachUsage, countedAt: Date): CoachUsage {
  return {
    ...usage,
    monthCount: usage.monthCount - (usage.month === getUtcMonth(countedAt) ? 1 : 0),
    dayCount: usage.dayCount - (usage.day === getUtcDay(countedAt) ? 1 : 0),
  };
}

export function computeCoachQuota(usage: CoachUsage, isPremium: boolean, now: Date): CoachQuota {
  const { monthCount, dayCount } = advanceUsage(usage, now);
  const [year, month, day] = [now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate()];
  const limit = isPremium ? PREMIUM_QUESTIONS_PER_DAY : FREE_QUESTIONS_PER_MONTH;
  const resetMs = isPremium ? Date.UTC(year, month, day + 1) : Date.UTC(year, month + 1);
  return {
    plan: isPremium ? 'premium' : 'free',
    limit,
    remainingCount: Math.max(0, limit - (isPremium ? dayCount : monthCount)),
    resetsAt: new Date(resetMs).toISOString(),
  };
}
