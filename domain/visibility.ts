import { isAnswered } from './answers';
import { holds } from './conditions';
import type { FieldDef, FormDef } from './forms';

type Fields = Pick<FormDef, 'fields'>;

/** A hidden field counts as empty for the fields that depend on it. */
export function isVisible(
  form: Fields,
  field: FieldDef,
  answers: Record<string, unknown>,
): boolean {
  const condition = field.visibleIf;
  if (!condition) return true;
  const controller = form.fields.find(({ key }) => key === condition.key);
  const answer = answers[condition.key];
  const counts = controller && isAnswered(answer) && isVisible(form, controller, answers);
  return holds(condition, counts ? answer : undefined);
}

/** The fields whose visibility can change with this one's answer, directly or through others. */
export function dependantsOf(form: Fields, key: string): FieldDef[] {
  return form.fields
    .filter((field) => field.visibleIf?.key === key)
    .flatMap((field) => [field, ...dependantsOf(form, field.key)]);
}
