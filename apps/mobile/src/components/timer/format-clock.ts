/** Splits `h:mm:ss` or `mm:ss` before the seconds, which the timer draws muted. */
export function formatClock(totalSeconds: number): { minutes: string; seconds: string } {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padDigits(Math.floor(totalSeconds / 60) % 60);
  return {
    minutes: hours > 0 ? `${hours}:${minutes}` : minutes,
    seconds: `:${padDigits(totalSeconds % 60)}`,
  };
}
