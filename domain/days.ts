/** A calendar day as `YYYY-MM-DD`. It is the same day in every time zone. */
export type Day = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

// Building a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, ...parts });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function dayIn(timeZone: string, instant: Date | string | number): Day {
  const [month, day, year] = formatterFor(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function lastDays(count: number, today: Day): DayRange {
  return { from: addDays(today, 1 - count), to: today };
}

/** An abbreviation will not do: IST is India, Ireland and Israel. */
export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return /\/|^UTC$/i.test(name);
  } catch {
    return false;
  }
}
