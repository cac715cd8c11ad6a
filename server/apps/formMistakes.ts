import type { AppDefinition } from '@waypost/domain/apps';
import type { Condition } from '@waypost/domain/conditions';
import type { FieldDef } from '@waypost/domain/forms';

type Form = AppDefinition['forms'][number];
export type Path = (string | number)[];

export interface Finding {
  path: Path;
  message: string;
}
export type Findings = Generator<Finding>;

export function* repeats(names: string[], pathOf: (index: number) => Path): Findings {
  const seen = new Set<string>();
  for (const [index, name] of names.entries()) {
    if (seen.has(name)) yield { path: pathOf(index), message: `"${name}" is used twice` };
    seen.add(name);
  }
}

export function fieldOf(form: Form, key: string | undefined): FieldDef | undefined {
  return form.fields.find((field) => field.key === key);
}

export function* missingField(form: Form, key: string | undefined, path: Path): Findings {
  if (key && !fieldOf(form, key)) {
    yield { path, message: `The form "${form.id}" has no field "${key}"` };
  }
}

/** A condition that compares with a value the field can never hold is a typo. */
export function* conditionMistakes(
  form: Form,
  { key, value }: Omit<Condition, 'op'>,
  path: Path,
): Findings {
  yield* missingField(form, key, [...path, 'key']);
  const field = fieldOf(form, key);
  if (field && value !== '' && !canHold(field, value)) {
    yield { path: [...path, 'value'], message: `"${key}" can never be ${JSON.stringify(value)}` };
  }
}

function canHold({ type, options }: FieldDef, value: Condition['value']): boolean {
  if (options) return options.some((option) => option === value);
  if (type === 'checkbox') return typeof value === 'boolean';
  return typeof value === (type === 'number' ? 'number' : 'string');
}

export function* formMistakes(form: Form, path: Path): Findings {
  yield* repeats(
    form.fields.map(({ key }) => key),
    (index) => [...path, 'fields', index, 'key'],
  );
  yield* missingField(form, form.titleField, [...path, 'titleField']);
  for (const [index, field] of form.fields.entries()) {
    yield* fieldMistakes(form, field, [...path, 'fields', index]);
  }
}

const ONLY_FOR = [
  ['min', ['number']],
  ['max', ['number']],
  ['regex', ['text', 'qr']],
  ['options', ['choice', 'checkbox']],
  ['maxPhotos', ['photo']],
] as const;

function* fieldMistakes(form: Form, field: FieldDef, path: Path): Findings {
  const { type, min = -Infinity, max = Infinity, options, visibleIf } = field;
  for (const [setting, types] of ONLY_FOR) {
    if (field[setting] !== undefined && !types.some((allowed) => allowed === type)) {
      yield { path: [...path, setting], message: `Only for ${types.join(' and ')} fields` };
    }
  }
  if (min > max) yield { path: [...path, 'min'], message: 'Is above max' };
  if (type === 'choice' && !options) {
    yield { path: [...path, 'options'], message: 'A choice needs options' };
  }
  yield* repeats(options ?? [], (index) => [...path, 'options', index]);

  if (!visibleIf) return;
  yield* conditionMistakes(form, visibleIf, [...path, 'visibleIf']);
  if (dependsOnItself(form, field)) {
    yield {
      path: [...path, 'visibleIf'],
      message: `"${field.key}" is in a cycle: it depends on itself`,
    };
  }
}

function dependsOnItself(form: Form, start: FieldDef): boolean {
  const passed = new Set<FieldDef>();
  let field = fieldOf(form, start.visibleIf?.key);
  while (field && !passed.has(field)) {
    passed.add(field);
    field = fieldOf(form, field.visibleIf?.key);
  }
  return passed.has(start);
}
