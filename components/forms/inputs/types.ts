import type { Answer } from '@waypost/domain/answers';
import type { FieldDef } from '@waypost/domain/forms';

export interface AnswerInputProps {
  field: FieldDef;
  answer: Answer | undefined;
  onChange(answer: Answer | undefined): void;
  /** The user is done with the field for now, so it may be checked. */
  onLeave?(): void;
}
