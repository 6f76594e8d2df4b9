import { SCALE_CENTS } from '@upbow/shared/tuner';

export function clampCents(cents: number): number {
  return Math.max(-SCALE_CENTS, Math.min(SCALE_CENTS, cents));
}

export function formatCents(cents: number): string {
  const rounded = Math.round(cents);
  return rounded === 0 ? '0' : `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}`;
}
