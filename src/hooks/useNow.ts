import { useFocusEffect } from '@react-navigation/native';
import { getDeviceDate, type LocalDate } from '@tornante/core/time/localDate';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/**
 * While the screen has focus, calls `readValue` every `intervalMs` and on return from the
 * background. Memoize `readValue`.
 */
export function useClockValue<Value>(readValue: () => Value, intervalMs: number): Value {
  const [value, setValue] = useState(readValue);
  useFocusEffect(
    useCallback(() => {
      const updateValue = (): void => setValue(readValue());
      updateValue();
      const timer = setInterval(updateValue, intervalMs);
      const subscription = AppState.addEventListener('change', updateValue);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [readValue, intervalMs]),
  );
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
