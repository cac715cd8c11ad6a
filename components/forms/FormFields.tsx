import type { Answers } from '@waypost/domain/answers';
import { groupBy } from '@waypost/domain/collections';
import { Fragment, useState } from 'react';
import type { View } from 'react-native';
import { Waiting } from '@/components/base/Waiting';
import { useEditor } from '@/contexts/editor';
import { useChoices } from '@/hooks/queries';
import { canBeHidden } from '@/services/business/preferences';
import { FormField } from './FormField';
import { LastVisit } from './LastVisit';

const CARDS_A_GROUP = 24;

interface FormFieldsProps {
  onCard(key: string, card: View | null): void;
}

export function FormFields({ onCard }: FormFieldsProps) {
  const { form } = useEditor();
  const choices = useChoices(form.appId);
  const [earlier, setEarlier] = useState<Answers>();
  if (!choices) return <Waiting />;

  const hiddenKeys = choices.hiddenFields[form.id] ?? [];
  const cards = form.fields.map((field) => (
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
  // To reach one card, React steps over all of its siblings. In groups, there are few.
  const groups = groupBy(cards, (_card, index) => Math.floor(index / CARDS_A_GROUP));
  return [...groups].map(([key, group]) => <Fragment key={key}>{group}</Fragment>);
}
