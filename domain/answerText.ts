import { isPlace, optionsIn, type Answer, type Place } from './answers';
import type { Day } from './days';
import type { FieldType } from './forms';
import { isDay } from './primitives';

/** Writes values for readers of one language. */
export interface Spelling {
  number(value: number): string;
  /** Rounded, for a total or an average. */
  figure(value: number): string;
  day(day: Day): string;
  instant(instant: string): string;
  /** Photos and signatures have no text. */
  answer(answer: Answer, type?: FieldType): string;
}

interface SpellingOptions {
  locale: string;
  /** The reader's own, when left out. */
  timeZone?: string;
  yes: string;
  no: string;
}

export function placeText({ lat, lng, accuracyM }: Place): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)} (±${Math.round(accuracyM)} m)`;
}

export function spellingFor({ locale, timeZone, yes, no }: SpellingOptions): Spelling {
  const date = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const days = new Intl.DateTimeFormat(locale, { ...date, timeZone: 'UTC' });
  const instants = new Intl.DateTimeFormat(locale, {
    ...date,
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 12 });
  const figures = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  const spelling: Spelling = {
    number: (value) => numbers.format(value),
    figure: (value) => figures.format(value),
    day: (day) => days.format(new Date(day)),
    instant: (instant) => instants.format(new Date(instant)),
    answer(answer, type) {
      if (typeof answer === 'boolean') return answer ? yes : no;
      if (typeof answer === 'number') return spelling.number(answer);
      if (typeof answer === 'string') {
        return type === 'date' && isDay(answer) ? spelling.day(answer) : answer;
      }
      return isPlace(answer) ? placeText(answer) : optionsIn(answer).join(', ');
    },
  };
  return spelling;
}
