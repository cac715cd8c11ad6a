import type { FormListing } from '@waypost/domain/apps';
import { manages } from '@waypost/domain/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/base/IconButton';
import { Grow, Row } from '@/components/base/Row';
import { SearchBox } from '@/components/ui/form/SearchBox';
import { Segments } from '@/components/ui/form/Segments';
import { useAccount } from '@/contexts/session';
import type { ListOptions } from '@/hooks/forms/useFormList';

const OWNERS = ['mine', 'team'] as const;
const STATUSES = ['all', 'draft', 'queued', 'synced', 'rejected'] as const;
const ORDERS = ['newest', 'oldest', 'title'] as const;

interface ListFiltersProps {
  forms: FormListing[];
  options: ListOptions;
  onChange(changes: Partial<ListOptions>): void;
}

export function ListFilters({ forms, options, onChange }: ListFiltersProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  const owners = OWNERS.map((value) => ({ value, label: t(`forms.${value}`) }));
  const statuses = STATUSES.map((value) => ({ value, label: t(`submission.status.${value}`) }));
  const formOptions = [
    { value: '', label: t('forms.allForms') },
    ...forms.map(({ id, title }) => ({ value: id, label: title })),
  ];
  const orders = ORDERS.map((value) => ({ value, label: t(`forms.order.${value}`) }));
  const activeCount = Number(options.status !== 'all') + Number(options.formId !== '');

  return (
    <>
      {manages(user) && (
        <Segments
          label={t('forms.submissions')}
          options={owners}
          value={options.whose}
          onChange={(whose) => onChange({ whose })}
        />
      )}
      <Row isTight>
        <Grow>
          <SearchBox
            label={t('forms.search')}
            value={options.search}
            onChange={(search) => onChange({ search })}
          />
        </Grow>
        <IconButton
          icon="funnel-outline"
          label={t('forms.filter')}
          count={activeCount}
          color={isOpen ? 'onAccent' : 'accent'}
          fill={isOpen ? 'accent' : 'card'}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {isOpen && (
        <>
          <Segments
            label={t('tasks.fields.status')}
            options={statuses}
            value={options.status}
            onChange={(status) => onChange({ status })}
          />
          {forms.length > 1 && (
            <Segments
              label={t('tasks.fields.formId')}
              options={formOptions}
              value={options.formId}
              onChange={(formId) => onChange({ formId })}
            />
          )}
          <Segments
            label={t('forms.sort')}
            options={orders}
            value={options.order}
            onChange={(order) => onChange({ order })}
          />
        </>
      )}
    </>
  );
}
