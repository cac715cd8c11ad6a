import { foldText } from '@waypost/domain/text';
import { useState } from 'react';
import type { Option } from './Chip';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';

interface SearchablePickerProps {
  label: string;
  options: Option<string>[];
  chosen: string[];
  picksSeveral?: boolean;
  onPress(value: string): void;
  onClear?(): void;
}

export function SearchablePicker({ options, onClear, ...picker }: SearchablePickerProps) {
  // Null while the sheet is closed.
  const [search, setSearch] = useState<string | null>(null);
  const text = picker.chosen
    .map((value) => options.find((option) => option.value === value)?.label ?? value)
    .join(', ');
  const wanted = foldText(search ?? '');

  return (
    <>
      <PickerButton
        label={picker.label}
        icon="search-outline"
        text={text}
        onPress={() => setSearch('')}
        onClear={onClear}
      />
      {search !== null && (
        <PickerSheet
          {...picker}
          options={options.filter(({ label, note = '' }) =>
            foldText(`${label} ${note}`).includes(wanted),
          )}
          search={search}
          onSearch={setSearch}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}
