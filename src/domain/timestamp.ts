import { formatISO } from 'date-fns/formatISO';

/** ISO 8601 in whole seconds with the device's UTC offset; `Z` where the offset is 0. */
export function formatTimestamp(date: Date): string {
  return formatISO(date);
}

/** The yyyy-MM-dd part of `timestamp`, whatever the device's time zone. */
export function getTimestampDate(timestamp: string): string {
  return timestamp.slice(0, 'yyyy-MM-dd'.length);
}

export function getUtcOffsetMinutes(timestamp: string): number {
  if (timestamp.endsWith('Z')) return 0;
  const offset = timestamp.slice(-'+hh:mm'.length);
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4));
  return offset.startsWith('-') ? -minutes : minutes;
}
