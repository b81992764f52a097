export const MOVEMENT_STYLES = [
  'single',
  'doubleBounce',
  'alternateFoot',
  'doubleUnder',
  'crossover',
  'other',
] as const;
export type MovementStyle = (typeof MOVEMENT_STYLES)[number];

export const WEAR_POSITIONS = ['leftWrist', 'rightWrist', 'insideWrist', 'forearm'] as const;
export type WearPosition = (typeof WEAR_POSITIONS)[number];

export interface CountingReport {
  movementStyle: MovementStyle;
  wearPosition: WearPosition;
  sessionId: string | null;
  trueCountText: string;
  notes: string;
}

/** Null for an empty field. Accepts the full-width digits of East Asian keyboards, and thousands separators. */
export function parseTrueCount(text: string): number | null | 'invalid' {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/,(?=\d{3}$)/, '');
  if (digits === '') return null;
  return /^\d{1,6}$/.test(digits) ? Number(digits) : 'invalid';
}
