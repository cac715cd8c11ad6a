import type { Day } from './days';
import { isDay } from './primitives';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)?Z?$/;

/** Reads a day as people and spreadsheets write it. `03/04/2027` could be two days, so is none. */
export function parseTypedDay(text: string): Day | undefined {
  const parts = text
    .trim()
    .replace(MIDNIGHT, '')
    .split(/[\s,./-]+/);
  if (parts.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = parts;

  const readings = /^\d{4}$/.test(first)
    ? [dayFrom(first, second, third)]
    : [dayFrom(third, second, first), dayFrom(third, first, second)];
  const days = new Set(readings.filter(isDay));
  return days.size === 1 ? [...days][0] : undefined;
}

function dayFrom(year: string, month: string, day: string): string {
  const named = MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  return `${year}-${String(named || month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}
