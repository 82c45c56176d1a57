import { zodResolver } from '@hookform/resolvers/zod';
import type { GauntletWindow } from '@tornante/core/races/gauntlet';
import { gauntletNameSchema } from '@tornante/core/races/raceCallables';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const DEFAULT_DURATION_DAYS = 7;

const gauntletFormSchema = z.object({
  name: gauntletNameSchema,
  firstDay: z.date(),
  lastDay: z.date(),
});
export type GauntletFormValues = z.infer<typeof gauntletFormSchema>;
export type GauntletForm = UseFormReturn<GauntletFormValues>;

export function getLastDay(firstDay: Date, durationDays: number): Date {
  return addDays(firstDay, durationDays - 1);
}

/** Whole days in the device's time zone. */
export function getFormWindow({
  firstDay,
  lastDay,
}: Omit<GauntletFormValues, 'name'>): GauntletWindow {
  return { startsAt: startOfDay(firstDay).toISOString(), endsAt: endOfDay(lastDay).toISOString() };
}

export function useGauntletForm(): GauntletForm {
  const today = startOfDay(new Date());
  return useForm({
    resolver: zodResolver(gauntletFormSchema),
    defaultValues: { name: '', firstDay: today, lastDay: getLastDay(today, DEFAULT_DURATION_DAYS) },
  });
}
