import { useState } from 'react';
import { PickerButton } from '@/components/ui/form/PickerButton';
import { PickerSheet } from '@/components/ui/form/PickerSheet';
import { useSubmission, useSubmissionPages } from '@/hooks/queries';
import { useSpelling } from '@/hooks/useSpelling';

interface SubmissionPickerProps {
  label: string;
  appId: string;
  value: string | null;
  onChange(id: string | null): void;
}

/** Offers only synced submissions, since the assignee's phone must be able to get them. */
export function SubmissionPicker({ label, appId, value, onChange }: SubmissionPickerProps) {
  const spelling = useSpelling();
  // Null while the sheet is closed.
  const [search, setSearch] = useState<string | null>(null);
  const chosen = useSubmission(value);
  const { rows } = useSubmissionPages({ appId, status: 'synced', search: search ?? '' });
  const options = rows?.map(({ submission, title, authorName }) => ({
    value: submission.id,
    label: title,
    note: `${spelling.instant(submission.updatedAt)} · ${authorName}`,
  }));

  return (
    <>
      <PickerButton
        label={label}
        icon="link-outline"
        text={chosen?.title}
        onPress={() => setSearch('')}
        onClear={() => onChange(null)}
      />
      {search !== null && (
        <PickerSheet
          label={label}
          options={options}
          chosen={value ? [value] : []}
          search={search}
          onSearch={setSearch}
          onPress={onChange}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}
