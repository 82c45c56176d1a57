import type { FitnessDay } from './fitness';

export type TrainingAdvice = 'push' | 'hold' | 'rest';
export type FormBand =
  'inactive' | 'detraining' | 'fresh' | 'neutral' | 'productive' | 'overloaded';

export interface FormAssessment {
  band: FormBand;
  advice: TrainingAdvice;
}

/** The TSB at which each band begins, going up from `overloaded`. */
export const FORM_BAND_BOUNDS = { productive: -30, neutral: -10, fresh: 5, detraining: 25 };

/** The push, hold or rest rule. It classifies `tsb` as displayed: rounded to an integer. */
export function assessForm(tsb: number): FormAssessment {
  const form = Math.round(tsb);
  if (form > FORM_BAND_BOUNDS.detraining) return { band: 'detraining', advice: 'push' };
  if (form > FORM_BAND_BOUNDS.fresh) return { band: 'fresh', advice: 'push' };
  if (form >= FORM_BAND_BOUNDS.neutral) return { band: 'neutral', advice: 'hold' };
  if (form >= FORM_BAND_BOUNDS.productive) return { band: 'productive', advice: 'hold' };
  return { band: 'overloaded', advice: 'rest' };
}

/** Like `assessForm`, except after a long break: TSB returns to zero as CTL and ATL both fade. */
export function assessFitnessDay({ atl, tsb }: Pick<FitnessDay, 'atl' | 'tsb'>): FormAssessment {
  return Math.round(atl) === 0 ? { band: 'inactive', advice: 'push' } : assessForm(tsb);
}
