import { getDeviceDate, type LocalDate } from '@tornante/core/time/localDate';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `readValue`, which must be stable, every `intervalMs` and on return from the background. */
export function useClockValue<Value>(readValue: () => Value, intervalMs: number): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const updateValue = (): void => setValue(readValue());
    const timer = setInterval(updateValue, intervalMs);
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [readValue, intervalMs]);
  return value;
}

const readNow = (): Date => new Date();
const readToday = (): LocalDate => getDeviceDate(new Date());

export function useNow(intervalMs = MINUTE_MS): Date {
  return useClockValue(readNow, intervalMs);
}

/** The device's date. It causes a render only when the date changes. */
export function useToday(): LocalDate {
  return useClockValue(readToday, MINUTE_MS);
}
