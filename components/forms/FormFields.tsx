import type { Answers } from '@waypost/domain/answers';
import { Fragment, useState } from 'react';
import type { View } from 'react-native';
import { Waiting } from '@/components/base/Waiting';
import { useEditor } from '@/contexts/editor';
import { useChoices } from '@/hooks/queries';
import { canBeHidden } from '@/services/business/preferences';
import { FormField } from './FormField';
import { LastVisit } from './LastVisit';

interface FormFieldsProps {
  onCard(key: string, card: View | null): void;
}

export function FormFields({ onCard }: FormFieldsProps) {
  const { form } = useEditor();
  const choices = useChoices(form.appId);
  const [earlier, setEarlier] = useState<Answers>();
  if (!choices) return <Waiting />;

  const hiddenKeys = choices.hiddenFields[form.id] ?? [];
  return form.fields.map((field) => (
    <Fragment key={field.key}>
      <FormField
        field={field}
        isHiddenByUser={hiddenKeys.includes(field.key) && canBeHidden(form, field)}
        earlier={field.key === form.titleField ? undefined : earlier?.[field.key]}
        onCard={onCard}
      />
      {field.key === form.titleField && <LastVisit titleField={field} onFound={setEarlier} />}
    </Fragment>
  ));
}
