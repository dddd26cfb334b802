import { shallow } from 'zustand/shallow';
import type { TimeRange } from '@/core/query/activity';
import type { Formatter } from '@/utils';

/** Whole days, both inclusive. Each is its midnight in the device's time zone, in milliseconds. */
export interface Period {
  firstDay: number;
  lastDay: number;
}

export const PERIOD_PRESETS = ['all', 'week', 'month', 'thisYear', 'lastYear'] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const DAYS_PER_WEEK = 7;

/** Returns the local midnight `dayOffset` calendar days from `timeMs`. */
export function getDayStart(timeMs: number, dayOffset = 0): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

export function getMonthStart(timeMs: number, monthOffset = 0): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth() + monthOffset, 1).getTime();
}

/** Returns undefined for all time. */
export function getPresetPeriod(preset: PeriodPreset, nowMs: number): Period | undefined {
  const today = getDayStart(nowMs);
  const year = new Date(nowMs).getFullYear();
  const yearStart = new Date(year, 0, 1).getTime();

  switch (preset) {
    case 'all':
      return undefined;
    case 'week':
      return { firstDay: getDayStart(today, -6), lastDay: today };
    case 'month':
      return { firstDay: getDayStart(today, -29), lastDay: today };
    case 'thisYear':
      return { firstDay: yearStart, lastDay: today };
    case 'lastYear':
      return { firstDay: new Date(year - 1, 0, 1).getTime(), lastDay: getDayStart(yearStart, -1) };
  }
}

export function findPreset(period: Period | undefined, nowMs: number): PeriodPreset | undefined {
  return PERIOD_PRESETS.find((preset) => shallow(getPresetPeriod(preset, nowMs), period));
}

/** A tap extends a one-day period to `day`. Otherwise it starts a new period. */
export function selectDay(period: Period | undefined, day: number): Period {
  if (!period || period.firstDay !== period.lastDay) return { firstDay: day, lastDay: day };
  return { firstDay: Math.min(period.firstDay, day), lastDay: Math.max(period.lastDay, day) };
}

/** Six weeks cover any month, so the calendar's height is constant. */
export function listCalendarWeeks(monthStart: number, firstWeekday: number): number[][] {
  const leadingDayCount =
    (new Date(monthStart).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      getDayStart(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}

export function toTimeRange(period: Period | undefined): TimeRange {
  if (!period) return {};
  return {
    from: new Date(period.firstDay).toISOString(),
    to: new Date(getDayStart(period.lastDay, 1)).toISOString(),
  };
}

export function formatPeriod({ firstDay, lastDay }: Period, format: Formatter): string {
  if (firstDay === lastDay) return format.date(firstDay);
  const isSameYear = new Date(firstDay).getFullYear() === new Date(lastDay).getFullYear();
  return isSameYear
    ? `${format.shortDate(firstDay)} – ${format.date(lastDay)}`
    : `${format.numericDate(firstDay)} – ${format.numericDate(lastDay)}`;
}

export function getStatementFileName(period: Period | undefined): string {
  const days = period ? [period.firstDay, period.lastDay] : [];
  const isoDates = days.map((day) => {
    const utcMidnight = day - new Date(day).getTimezoneOffset() * 60_000;
    return new Date(utcMidnight).toISOString().slice(0, 10);
  });
  return `${['sterna-statement', ...isoDates].join('_')}.csv`;
}
