import { getDeviceDate, type LocalDate } from '@tornante/core/time/localDate';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `readValue` every `intervalMs` and when the app returns from the background. */
function useClockValue<Value>(readValue: () => Value, intervalMs: number): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const update = (): void => setValue(readValue());
    const timer = setInterval(update, intervalMs);
    const subscription = AppState.addEventListener('change', update);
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
