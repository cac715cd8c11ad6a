import type { Answer } from '@waypost/domain/answers';
import type { FieldDef, FieldType } from '@waypost/domain/forms';
import { memo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/base/AppText';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { useEditor } from '@/contexts/editor';
import { useSpelling } from '@/hooks/useSpelling';
import { AnswerInput } from './inputs/AnswerInput';
import { CodeAnswer } from './inputs/CodeAnswer';
import { PhotosAnswer } from './inputs/PhotosAnswer';
import { PlaceAnswer } from './inputs/PlaceAnswer';
import { SignatureAnswer } from './inputs/SignatureAnswer';
import type { AnswerInputProps } from './inputs/types';

const CAPTURED: Partial<Record<FieldType, ComponentType<AnswerInputProps>>> = {
  qr: CodeAnswer,
  photo: PhotosAnswer,
  signature: SignatureAnswer,
  location: PlaceAnswer,
};

interface FormFieldProps {
  field: FieldDef;
  isHiddenByUser: boolean;
  /** The answer given at the last visit to this asset. */
  earlier: Answer | undefined;
  onCard(key: string, card: View | null): void;
}

export const FormField = memo(function FormField({
  field,
  isHiddenByUser,
  earlier,
  onCard,
}: FormFieldProps) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const editor = useEditor();
  const { answer, problem, isVisible } = useStore(editor.fields.of(field));
  // Once touched, a field stays, even while its answer is being retyped from nothing.
  const [wasTouched, setWasTouched] = useState(false);
  if (!isVisible || (isHiddenByUser && answer === undefined && !problem && !wasTouched)) {
    return null;
  }

  function change(changed: Answer | undefined) {
    setWasTouched(true);
    editor.setAnswer(field, changed);
  }

  const Input = CAPTURED[field.type] ?? AnswerInput;
  const earlierText = earlier === undefined ? '' : spelling.answer(earlier, field.type);
  return (
    <FieldCard
      ref={(card) => onCard(field.key, card)}
      label={field.label}
      hint={field.hint}
      isRequired={field.required && field.type !== 'location'}
      error={problem && t(`problems.${problem.code}`, { limit: problem.limit ?? 0 })}
    >
      <Input
        field={field}
        answer={answer}
        onChange={change}
        onLeave={() => editor.fields.validate(field)}
      />
      {earlierText ? (
        <AppText kind="note" numberOfLines={3}>
          {t('history.lastTime', { answer: earlierText })}
        </AppText>
      ) : null}
    </FieldCard>
  );
});
