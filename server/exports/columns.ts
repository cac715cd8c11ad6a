import { isPlace, optionsIn, picturesIn, shownMediaId, type Answer } from '@waypost/domain/answers';
import { groupBy } from '@waypost/domain/collections';
import type { FormDef } from '@waypost/domain/forms';
import type { User } from '@waypost/domain/people';
import { reviewOf } from '@waypost/domain/workflows';
import type { Listed } from '../submissions/pages';

type Cell = string | number | null | undefined;
export type Column = [heading: string, cellOf: (row: Listed) => Cell];

interface Source {
  /** Newest first. */
  versions: FormDef[];
  people: Map<string, User>;
  publicUrl: string;
}

export function columnsFor({ versions, people, publicUrl }: Source): Column[] {
  return [
    ['Submission ID', (row) => row.id],
    ['Day', (row) => row.day],
    ['Submitted at (UTC)', (row) => spreadsheetTime(row.submittedAt)],
    ['Received at (UTC)', (row) => spreadsheetTime(row.syncedAt)],
    ['Submitted by', (row) => people.get(row.userId)?.displayName],
    ["Submitter's email", (row) => people.get(row.userId)?.email],
    ...answerColumns(versions, publicUrl),
    ['Review', (row) => row.runs && reviewOf(row.runs)],
    [
      'Added by workflows',
      (row) =>
        Object.values(row.additions)
          .map(({ label, value }) => `${label}: ${value}`)
          .join('; '),
    ],
    ['Replaces', (row) => row.replacesId],
    ['Replaced by', (row) => row.replacedById],
    ['Latitude', (row) => row.location?.lat],
    ['Longitude', (row) => row.location?.lng],
    ['Accuracy (m)', (row) => row.location?.accuracyM],
    ['Form version', (row) => row.formVersion],
  ];
}

// Excel reads this as a time, and ISO 8601 as mere text.
function spreadsheetTime(instant: string | null): Cell {
  return instant && `${instant.slice(0, 10)} ${instant.slice(11, 19)}`;
}

const PLACE_PARTS = [
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['accuracy, m', 'accuracyM'],
] as const;

/** A column for every field that any version had, under its newest label. */
function answerColumns(versions: FormDef[], publicUrl: string): Column[] {
  const histories = [
    ...groupBy(
      versions.flatMap(({ fields }) => fields),
      ({ key }) => key,
    ),
  ];
  const labels = histories.map(([, [newest]]) => newest?.label);

  return histories.flatMap(([key, fields], index) => {
    const label = labels[index] ?? key;
    const heading =
      labels.indexOf(label) === labels.lastIndexOf(label) ? label : `${label} (${key})`;
    const columns: Column[] = [];
    if (fields.some(({ type }) => type !== 'location')) {
      columns.push([heading, ({ values }) => cellOf(values[key], publicUrl)]);
    }
    if (fields.some(({ type }) => type === 'location')) {
      for (const [name, part] of PLACE_PARTS) {
        columns.push([
          `${heading} (${name})`,
          ({ values }) => (isPlace(values[key]) ? values[key][part] : null),
        ]);
      }
    }
    return columns;
  });
}

function cellOf(answer: Answer | undefined, publicUrl: string): Cell {
  if (typeof answer === 'boolean') return answer ? 'TRUE' : 'FALSE';
  if (typeof answer !== 'object') return answer;
  const addresses = picturesIn(answer).map(
    (picture) => `${publicUrl}/media/${shownMediaId(picture)}`,
  );
  return [...optionsIn(answer), ...addresses].join('; ');
}
