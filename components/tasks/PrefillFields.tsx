import type { Answer } from '@waypost/domain/answers';
import type { FieldDef, FormDef } from '@waypost/domain/forms';
import { canBePrefilled, type Prefill } from '@waypost/domain/prefill';
import type { Problem } from '@waypost/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { Heading } from '@/components/base/Heading';
import { AnswerInput } from '@/components/forms/inputs/AnswerInput';
import { FieldCard } from '@/components/ui/form/FieldCard';

interface PrefillFieldsProps {
  form: FormDef;
  prefill: Prefill;
  problemOf(field: FieldDef): Problem | undefined;
  onChange(field: FieldDef, answer: Answer | undefined): void;
}

/**
 * Answers that a task gives ahead. Usually that is only the asset, so the rest start folded away.
 */
export function PrefillFields({ form, prefill, problemOf, onChange }: PrefillFieldsProps) {
  const { t } = useTranslation();
  const fields = form.fields.filter(canBePrefilled);
  const [shown, setShown] = useState(() =>
    fields.filter(({ key }) => key === form.titleField || key in prefill),
  );

  return (
    <>
      <Heading>{t('tasks.fields.prefill')}</Heading>
      {shown.map((field) => {
        const problem = problemOf(field);
        return (
          <FieldCard
            key={field.key}
            label={field.label}
            hint={field.hint}
            error={problem && t(`problems.${problem.code}`, { limit: problem.limit ?? 0 })}
          >
            <AnswerInput
              field={field}
              answer={prefill[field.key]}
              onChange={(answer) => onChange(field, answer)}
            />
          </FieldCard>
        );
      })}
      {shown.length < fields.length && (
        <Button
          look="quiet"
          icon="add"
          label={t('tasks.prefillMore')}
          onPress={() => setShown(fields)}
        />
      )}
    </>
  );
}
