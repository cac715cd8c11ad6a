import { Refusal } from '@waypost/domain/refusals';
import { foldText } from '@waypost/domain/text';
import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { z } from 'zod';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 30;

export const sheetBodySchema = z.instanceof(Buffer, { error: 'Send the file as text/csv' });

export interface Column {
  key: string;
  /** What its heading may say, in any letter case. */
  names: string[];
}

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Record<string, string>;
}

export interface Sheet {
  keys: string[];
  unknownHeadings: string[];
  rows: SheetRow[];
}

/** Reads a CSV as spreadsheets save it: any common separator, a title above, empty rows. */
export function readSheet(file: Buffer, columns: Column[]): Sheet {
  if (!isUtf8(file)) {
    refuse('The file is not UTF-8. In your spreadsheet choose Save As, then "CSV UTF-8".');
  }
  const lines = new TextDecoder().decode(file).split(/\r\n|\n|\r/);
  const header = findHeader(lines, columns);
  const keys = header.keys.filter((key) => key !== undefined);
  const repeated = keys.find((key, index) => keys.indexOf(key) !== index);
  if (repeated) refuse(`Row ${header.number} has the column "${repeated}" twice.`);

  const rows: SheetRow[] = [];
  splitRows(lines.slice(header.number).join('\n'), header).forEach((values, index) => {
    const number = header.number + index + 1;
    if (values.some((value, column) => value && !header.headings[column])) {
      refuse(
        `Row ${number} has a value under no heading. Quote text that holds "${header.delimiter}".`,
      );
    }
    const cells = Object.fromEntries(
      keys.map((key) => [key, values[header.keys.indexOf(key)] ?? '']),
    );
    if (values.some(Boolean)) rows.push({ number, cells });
  });
  const unknownHeadings = header.headings.filter(
    (heading, index) => heading && !header.keys[index],
  );
  return { keys, unknownHeadings, rows };
}

function refuse(message: string): never {
  throw new Refusal('invalid_request', message);
}

function split(text: string, delimiter: string, skipBadRows: boolean): string[][] {
  const rows = parse(text, {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: skipBadRows,
  });
  return rows.map((values) => values.map((value) => value.trim()));
}

function splitRows(text: string, header: { number: number; delimiter: string }): string[][] {
  try {
    return split(text, header.delimiter, false);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return refuse(
      `Row ${header.number + Number(error.records) + 1} opens a quote that never closes.`,
    );
  }
}

function plain(heading: string): string {
  return foldText(heading).replace(/[\s_-]/g, '');
}

/** The header is the line, and the separator, that name the most columns. */
function findHeader(lines: string[], columns: Column[]) {
  const keyByName = new Map(
    columns.flatMap(({ key, names }) => names.map((name) => [plain(name), key])),
  );
  const readings = lines.slice(0, MOST_TITLE_LINES).flatMap((line, index) =>
    SEPARATORS.map((delimiter) => {
      const [headings = []] = split(line, delimiter, true);
      const keys = headings.map((heading) => keyByName.get(plain(heading)));
      return { number: index + 1, delimiter, headings, keys, found: keys.filter(Boolean).length };
    }),
  );
  const [best] = readings.sort((a, b) => b.found - a.found);
  if (best?.found) return best;
  return refuse(`No row names the columns. Expected: ${columns.map(({ key }) => key).join(', ')}.`);
}
