import type { Locale } from './locale';

const DATE_STYLES = {
  weekdayShort: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDayLong: { weekday: 'long', month: 'long', day: 'numeric' },
  yearMonthDay: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayYearMonthDay: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  monthShort: { month: 'short' },
  yearMonth: { year: 'numeric', month: 'long' },
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** `date` is yyyy-MM-dd. */
  formatDate: (date: string, style: DateStyle) => string;
  /** The wall-clock time in the text of `timestamp`, wherever the phone is now. */
  formatTime: (timestamp: string) => string;
}

/** Texts are parsed and formatted as UTC, so the phone's time zone never shifts them. */
export function createDateFormatter({ formatTag, uses24HourClock }: Locale): DateFormatter {
  // The app's months and years are Gregorian, whichever calendar the region defaults to.
  const gregorianTag = `${formatTag}-u-ca-gregory`;
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(formatTag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  return {
    formatDate: (date, style) => {
      dateFormats[style] ??= new Intl.DateTimeFormat(gregorianTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
      return dateFormats[style].format(new Date(date));
    },
    formatTime: (timestamp) => timeFormat.format(new Date(`${timestamp.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length)}Z`)),
  };
}
