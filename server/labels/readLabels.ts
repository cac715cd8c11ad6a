import { writeCode } from '@waypost/domain/codes';
import { titleOf, type FormDef } from '@waypost/domain/forms';
import { limits } from '@waypost/domain/limits';
import { answersFromPrefill, canBePrefilled } from '@waypost/domain/prefill';
import { refusalNaming, type Mistake } from '@waypost/domain/refusals';
import { byteLength } from '@waypost/domain/text';
import { problemWith } from '@waypost/domain/validation';
import { readSheet } from '../sheets/readSheet';
import { describeProblem } from '../submissions/problems';

const MOST_LABELS = 2000;

export interface Label {
  code: string;
  caption: string;
}

/**
 * One label for each row. A code is checked before it is printed, since stickers are hard to
 * recall.
 */
export function readLabels(form: FormDef, file: Buffer): Label[] {
  const fields = form.fields.filter(canBePrefilled);
  const { rows, unknownHeadings } = readSheet(
    file,
    fields.map(({ key, label }) => ({ key, names: [label, key] })),
  );
  const mistakes: Mistake[] = unknownHeadings.map((heading) => ({
    place: `Column "${heading}"`,
    message: `Is not a field that a code can fill in "${form.title}"`,
  }));
  if (rows.length === 0 || rows.length > MOST_LABELS) {
    mistakes.push({
      place: '',
      message: `The file has ${rows.length} rows. Print 1 to ${MOST_LABELS} labels at a time.`,
    });
  }

  const labels = rows.map(({ number, cells }) => {
    const prefill = answersFromPrefill(form, cells);
    for (const field of fields.filter(({ key }) => key in prefill)) {
      const problem = problemWith({ ...field, required: false }, prefill[field.key]);
      if (problem) {
        mistakes.push({
          place: `Row ${number}, ${field.key}`,
          message: `${describeProblem(problem)} ("${cells[field.key]}")`,
        });
      }
    }
    const code = writeCode({ appId: form.appId, formId: form.id, prefill });
    if (byteLength(code) > limits.codeBytes) {
      mistakes.push({
        place: `Row ${number}`,
        message: `A code may hold ${limits.codeBytes} bytes at most`,
      });
    }
    return { code, caption: titleOf(form, prefill) || Object.values(prefill).join(' · ') };
  });
  if (mistakes.length > 0) throw refusalNaming('invalid_request', mistakes);
  return labels;
}
