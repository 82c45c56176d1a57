import { z } from 'zod';

import type { LocalDate } from '../time/localDate';

export const SPORTS = ['ride', 'run', 'walk'] as const;
export const sportSchema = z.enum(SPORTS);
export type Sport = z.infer<typeof sportSchema>;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const THRESHOLD_RANGES = {
  weightKg: { min: 25, max: 250 },
  ftpW: { min: 40, max: 700 },
  maxHr: { min: 100, max: 240 },
  thresholdPaceSecPerKm: { min: 150, max: 1200 },
} as const;
export type ThresholdField = keyof typeof THRESHOLD_RANGES;

/** The values that an analysis depends on. Each has effective dates. */
export interface Thresholds {
  weightKg: number;
  ftpW: number | null;
  maxHr: number | null;
  thresholdPaceSecPerKm: number | null;
  /** Inclusive upper bounds of power zones 1 to 6, in whole percent of FTP. */
  powerZoneBoundsPct: number[];
  /** Exclusive upper bounds of heart-rate zones 1 to 4, in percent of maximum heart rate. */
  hrZoneBoundsPct: number[];
}

export const DEFAULT_POWER_ZONE_BOUNDS_PCT = [54, 75, 90, 105, 120, 150];
export const DEFAULT_HR_ZONE_BOUNDS_PCT = [60, 70, 80, 90];

/** Thresholds that applied to activities dated before `replacedOn`. */
export interface PastThresholds extends Thresholds {
  replacedOn: LocalDate;
}

/** The fields that the owner may update directly. */
export interface UserPreferences {
  displayName: string;
  sport: Sport;
  units: UnitSystem;
  /** The IANA zone of the user's device; it dates activities whose file names no offset. */
  timeZone: string;
}

/** The document that onboarding creates at `users/{uid}`. */
export interface NewUser extends UserPreferences, Pick<Thresholds, ThresholdField> {
  /** A UUID. It differs after "Delete my data" and a new onboarding, while the uid stays. */
  id: string;
  /** The Firebase uid. */
  authSubject: string;
  createdAt: string;
}

export interface User extends NewUser, Thresholds {
  /** Ascending by `replacedOn`. */
  pastThresholds: PastThresholds[];
  premiumUntil: string | null;
  coachQuestionsThisMonth: number;
  /** The UTC month (`yyyy-MM`) that `coachQuestionsThisMonth` counts. */
  coachQuestionMonth: string | null;
}

/** A stored user: the server-written fields are absent until the server first writes them. */
export type UserDocument = NewUser & Partial<User>;

export function applyUserDefaults(document: UserDocument): User {
  return {
    powerZoneBoundsPct: DEFAULT_POWER_ZONE_BOUNDS_PCT,
    hrZoneBoundsPct: DEFAULT_HR_ZONE_BOUNDS_PCT,
    pastThresholds: [],
    premiumUntil: null,
    coachQuestionsThisMonth: 0,
    coachQuestionMonth: null,
    ...document,
  };
}

export function isPremium(user: Pick<User, 'premiumUntil'>, now: Date): boolean {
  return user.premiumUntil !== null && Date.parse(user.premiumUntil) > now.getTime();
}

/** Runs and walks use run wording, show pace and hide power. */
export function isFootSport(sport: Sport): boolean {
  return sport !== 'ride';
}
