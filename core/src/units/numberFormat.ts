/** Shown for a value that is null or not finite. */
export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';

function isPresent(value: number | null): value is number {
  return Number.isFinite(value);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1,234.5", with a typographic minus and never a negative zero. */
export function formatNumber(value: number | null, fractionDigits = 0): string {
  if (!isPresent(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "+5", "−5" or "0". */
export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const sign = Number(value.toFixed(fractionDigits)) > 0 ? '+' : '';
  return sign + formatNumber(value, fractionDigits);
}

/** "4:05" or "1:04:05". `durationSec` must not be negative. */
export function formatClock(durationSec: number | null): string {
  if (!isPresent(durationSec)) return MISSING_VALUE;
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 s", "42 min" or "2h 05m". */
export function formatDuration(durationSec: number): string {
  if (Math.round(durationSec) < 60) return `${Math.round(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${formatNumber(Math.floor(totalMinutes / 60))}h ${padTwoDigits(totalMinutes % 60)}m`;
}

/** The name of a power-curve duration: "5 s", "20 min", "60 min" or "1.5 h". */
export function formatEffortDuration(durationSec: number): string {
  if (durationSec < 60) return `${durationSec} s`;
  return durationSec <= 3600 ? `${durationSec / 60} min` : `${durationSec / 3600} h`;
}
