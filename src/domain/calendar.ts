// A `date` is a calendar day as yyyy-MM-dd. It has no time zone, and dates sort as text.
import { add } from 'date-fns/add';
import { millisecondsInDay } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

export const DAYS_PER_WEEK = 7;

export function getLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDate(date: string, offset: { days?: number; months?: number }): string {
  return getLocalDate(add(parseISO(date), offset));
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  // Date.parse reads a bare date as UTC, where every day has 24 hours.
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(getLocalDate);
}

export function getRangeEndingOn(endDate: string, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, { days: 1 - dayCount }), endDate };
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** 0 on `firstWeekday`, which is 0 for Sunday and 1 for Monday. */
export function getWeekdayIndex(date: string, firstWeekday: number): number {
  return (new Date(date).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 'yyyy-MM'.length)}-01`;
}

export function getYearStart(date: string): string {
  return `${date.slice(0, 'yyyy'.length)}-01-01`;
}
