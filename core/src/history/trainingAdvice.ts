import type { FitnessDay } from './fitness';

export type TrainingAdvice = 'push' | 'hold' | 'rest';
export type FormBand = 'detraining' | 'fresh' | 'neutral' | 'productive' | 'overloaded';

export interface FormAssessment {
  band: FormBand;
  advice: TrainingAdvice;
}

/** The push, hold or rest rule. It classifies `tsb` as displayed: rounded to an integer. */
export function assessForm(tsb: number): FormAssessment {
  const form = Math.round(tsb);
  if (form > 25) return { band: 'detraining', advice: 'push' };
  if (form > 5) return { band: 'fresh', advice: 'push' };
  if (form >= -10) return { band: 'neutral', advice: 'hold' };
  if (form >= -30) return { band: 'productive', advice: 'hold' };
  return { band: 'overloaded', advice: 'rest' };
}

/** Like `assessForm`, except after a long break: TSB returns to zero as CTL and ATL both fade. */
export function assessFitnessDay({ atl, tsb }: Pick<FitnessDay, 'atl' | 'tsb'>): FormAssessment {
  return Math.round(atl) === 0 ? { band: 'detraining', advice: 'push' } : assessForm(tsb);
}
