const MINIMUM_AGE = 18;
const MIN_BIRTH_YEAR = 1900;

export interface DateParts {
  day: string;
  month: string;
  year: string;
}

export type DateOfBirthError = 'incomplete' | 'nonexistent' | 'outOfRange' | 'underage';

export function toIsoDate({ day, month, year }: DateParts): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function toDateParts(isoDate: string | null | undefined): DateParts {
  const [year = '', month = '', day = ''] = isoDate?.split('-') ?? [];
  return { day, month, year };
}

export function findDateOfBirthError(parts: DateParts, nowMs: number): DateOfBirthError | null {
  if (parts.day === '' || parts.month === '' || parts.year.length !== 4) {
    return 'incomplete';
  }
  const [year, monthIndex, day] = [Number(parts.year), Number(parts.month) - 1, Number(parts.day)];
  const birthDate = new Date(Date.UTC(year, monthIndex, day));
  if (birthDate.getUTCMonth() !== monthIndex || birthDate.getUTCDate() !== day) {
    return 'nonexistent';
  }
  if (year < MIN_BIRTH_YEAR || birthDate.getTime() > nowMs) {
    return 'outOfRange';
  }
  return Date.UTC(year + MINIMUM_AGE, monthIndex, day) > nowMs ? 'underage' : null;
}
