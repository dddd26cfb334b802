/** An RFC 3339 string from the API, milliseconds since the epoch, or a `Date`. */
export type Timestamp = string | number | Date;

export function createDateFormatter(locale: string) {
  // An `Intl.DateTimeFormat` is slow to construct, so each one is built on first use.
  function createFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (timestamp: Timestamp) => {
      format ??= new Intl.DateTimeFormat(locale, options);
      return format.format(new Date(timestamp));
    };
  }

  const time = { hour: 'numeric', minute: '2-digit' } as const;
  const day = { day: 'numeric', month: 'short' } as const;

  return {
    /** `9:41 AM` */
    time: createFormat(time),
    /** `9:41:07 AM` */
    preciseTime: createFormat({ ...time, second: '2-digit' }),
    /** `Jan 28` */
    shortDate: createFormat(day),
    /** `Jan 28, 2027` */
    date: createFormat({ ...day, year: 'numeric' }),
    /** `1/28/27` */
    numericDate: createFormat({ day: 'numeric', month: 'numeric', year: '2-digit' }),
    /** `Jan 28, 9:41 AM` */
    shortDateTime: createFormat({ ...day, ...time }),
    /** `Jan 28, 2027, 9:41 AM` */
    dateTime: createFormat({ ...day, year: 'numeric', ...time }),
    /** `January 2027` */
    month: createFormat({ month: 'long', year: 'numeric' }),
    /** `Thursday` */
    weekday: createFormat({ weekday: 'long' }),
    /** `T` */
    narrowWeekday: createFormat({ weekday: 'narrow' }),
    /** `0:42` for 42 seconds */
    countdown: (seconds: number) =>
      `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
  };
}

/** Returns 0 for today and 1 for yesterday, in the device's time zone. */
export function countCalendarDaysAgo(timestamp: Timestamp, now: Timestamp = Date.now()): number {
  const getMidnight = (value: Timestamp) => new Date(value).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(now) - getMidnight(timestamp)) / 86_400_000);
}
