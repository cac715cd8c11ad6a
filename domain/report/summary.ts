import { optionsIn, type Answer } from '../answers';
import type { Spelling } from '../answerText';
import { groupBy } from '../collections';
import type { FieldDef } from '../forms';
import type { ReportEntry, ReportWords } from './content';

const MOST_OPTIONS_TALLIED = 12;

type Fact = [name: string, value: string];

export interface SummaryLine {
  label: string;
  facts: Fact[];
}

/** One line for each field that can be counted or averaged. */
export function summarize(
  entries: ReportEntry[],
  words: ReportWords,
  spelling: Spelling,
): SummaryLine[] {
  const oldestFirst = [...new Set(entries.map(({ form }) => form))].sort(
    (a, b) => a.version - b.version,
  );
  const fields = new Map(
    oldestFirst.flatMap((form) => form.fields).map((field) => [field.key, field]),
  );

  return [...fields.values()].flatMap((field) => {
    const answers = entries
      .map(({ submission }) => submission.values[field.key])
      .filter((answer) => answer !== undefined);
    const facts = figuresFor(field, answers, words).map(([name, value]): Fact => [
      name,
      spelling.figure(value),
    ]);
    return facts.length > 0 ? [{ label: field.label, facts }] : [];
  });
}

function figuresFor(field: FieldDef, answers: Answer[], words: ReportWords): [string, number][] {
  if (field.options) {
    const tallies = [...groupBy(answers.flatMap(optionsIn), (option) => option)];
    if (tallies.length > MOST_OPTIONS_TALLIED) return [];
    return tallies
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([option, picks]) => [option, picks.length]);
  }
  if (field.type === 'checkbox') {
    return [[words.yes, answers.filter((answer) => answer === true).length]];
  }

  const numbers = answers.filter((answer) => typeof answer === 'number');
  if (numbers.length === 0) return [];
  return [
    [words.average, numbers.reduce((sum, number) => sum + number) / numbers.length],
    [words.lowest, Math.min(...numbers)],
    [words.highest, Math.max(...numbers)],
  ];
}
