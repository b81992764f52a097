import type { Locale } from './locale';
import type { RecordKind } from '../domain/records';
import type { Language } from '../domain/settings';

/** A value that was not measured is null, and shows as a dash. */
export interface NumberFormatter {
  formatNumber: (value: number | null) => string;
  /** 40k, or 4万. `largestValue` chooses the unit, so that the ticks of one axis share it. */
  formatCompactNumber: (value: number, largestValue?: number) => string;
  /** +18% for 0.18. */
  formatChange: (relativeChange: number | null) => string;
  /** 8:42, or 1:08:42. */
  formatDuration: (seconds: number | null) => string;
  formatRecordValue: (kind: RecordKind, value: number | null) => string;
}

const MISSING_VALUE = '–';
const MIN_COMPACT_VALUE = 10_000;

/** Largest first. Hermes on iOS has no compact notation. */
const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1_000_000, suffix: 'M' },
    { size: 1_000, suffix: 'k' },
  ],
  ja: [{ size: 10_000, suffix: '万' }],
  ko: [{ size: 10_000, suffix: '만' }],
  'zh-Hant': [{ size: 10_000, suffix: '萬' }],
  'zh-Hans': [{ size: 10_000, suffix: '万' }],
};

function formatDuration(seconds: number | null): string {
  if (seconds === null) return MISSING_VALUE;
  const totalSeconds = Math.round(seconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}` : `${minutes}:${secondsText}`;
}

export function createNumberFormatter({ language, formatTag }: Locale): NumberFormatter {
  const numberFormat = new Intl.NumberFormat(formatTag, { maximumFractionDigits: 1 });

  function formatNumber(value: number | null): string {
    return value === null ? MISSING_VALUE : numberFormat.format(Math.round(value));
  }

  function formatCompactNumber(value: number, largestValue = value): string {
    const unit = COMPACT_UNITS[language].find(({ size }) => largestValue >= Math.max(size, MIN_COMPACT_VALUE));
    return unit && value > 0 ? numberFormat.format(value / unit.size) + unit.suffix : formatNumber(value);
  }

  function formatChange(relativeChange: number | null): string {
    if (relativeChange === null) return MISSING_VALUE;
    const percent = Math.round(relativeChange * 100);
    if (percent === 0) return '0%';
    return `${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}%`;
  }

  return {
    formatNumber,
    formatCompactNumber,
    formatChange,
    formatDuration,
    formatRecordValue: (kind, value) => (kind === 'longestActive' ? formatDuration(value) : formatNumber(value)),
  };
}
