import { optionsIn } from '@waypost/domain/answers';
import { useMemo } from 'react';
import { OptionChips } from '@/components/ui/form/OptionChips';
import { SearchablePicker } from '@/components/ui/form/SearchablePicker';
import type { AnswerInputProps } from './types';

const MOST_CHIPS = 9;

export function OptionsAnswer({ field, answer, onChange }: AnswerInputProps) {
  const options = useMemo(
    () => (field.options ?? []).map((option) => ({ value: option, label: option })),
    [field],
  );
  const chosen = optionsIn(answer);
  const picksSeveral = field.type === 'checkbox';

  function toggle(pressed: string) {
    if (!picksSeveral) return onChange(pressed === answer && !field.required ? undefined : pressed);
    // In the form's order, whatever order they were tapped in.
    onChange(field.options?.filter((option) => chosen.includes(option) !== (option === pressed)));
  }

  const picker = { label: field.label, options, chosen, picksSeveral, onPress: toggle };
  if (options.length <= MOST_CHIPS) return <OptionChips {...picker} />;
  return <SearchablePicker {...picker} onClear={() => onChange(undefined)} />;
}
