import type { RecordKind } from '../domain/records';
import type { SessionMode } from '../domain/session';

export const colors = {
  screen: '#0f0f0f',
  panel: '#141414',
  tabBar: '#161616',
  card: '#1c1c1c',
  track: '#2a2a2a',
  border: '#2e2e2e',
  inputBorder: '#3a3a3a',
  backdrop: '#0000008c',
  black: '#000000',

  text: '#ffffff',
  textSecondary: '#e5e5e5',
  textMuted: '#9ca3af',
  /** 3.5:1 on a card, so never for text. */
  iconMuted: '#6b7280',

  accent: '#00ff88',
  onAccent: '#0a0a0a',

  run: '#b482ff',
  pace: '#22d3ee',
  time: '#4dabf7',
  streak: '#ff922b',
  energy: '#ff922b',
  heartRate: '#ff6b6b',
  averageLine: '#5b9fff',
  record: '#ffb84d',

  error: '#ff6b6b',
  warning: '#ffb84d',
  info: '#7eb6ff',
} as const;

export const heatmapShades = ['#2a2a2a', '#14583a', '#0e8a51', '#07c46c', '#00ff88'] as const;

export const shareCardGradient = ['#0d3524', '#0f1613', '#0b0b0b'] as const;

export const modeColors: Record<SessionMode, string> = {
  free: colors.accent,
  timed: colors.time,
  target: colors.pace,
  interval: colors.run,
};

export const recordColors: Record<RecordKind, string> = {
  mostJumps: colors.record,
  longestRun: colors.run,
  fastestAvgJpm: colors.pace,
  longestActive: colors.time,
};

export type Tone = 'success' | 'info' | 'warning' | 'error';

export const toneColors: Record<Tone, string> = {
  success: colors.accent,
  info: colors.info,
  warning: colors.warning,
  error: colors.error,
};

/** `color` is #rrggbb. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** A rise of at least the 1 % that can be shown is green. A fall is no failure, so it stays neutral. */
export function getChangeColor(relativeChange: number | null): string {
  return relativeChange !== null && relativeChange >= 0.005 ? colors.accent : colors.textSecondary;
}

export function getTintStyle(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: applyOpacity(color, 0.09), borderColor: applyOpacity(color, 0.3) };
}
