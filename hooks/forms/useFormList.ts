import { useState } from 'react';
import { useAccount } from '@/contexts/session';
import type {
  SubmissionFilter,
  SubmissionOrder,
} from '@/services/database/repositories/submissionQueries';
import { useSubmissionPages } from '../queries';

export interface ListOptions {
  whose: 'mine' | 'team';
  status: NonNullable<SubmissionFilter['status']> | 'all';
  /** '' for every form. */
  formId: string;
  search: string;
  order: SubmissionOrder;
}

export function useFormList(appId: string) {
  const { user } = useAccount();
  const [options, setOptions] = useState<ListOptions>({
    whose: 'mine',
    status: 'all',
    formId: '',
    search: '',
    order: 'newest',
  });
  const { whose, status, formId, search, order } = options;
  const filter = {
    appId,
    formId,
    search,
    userId: whose === 'mine' ? user.id : undefined,
    status: status === 'all' ? undefined : status,
  };

  return {
    ...useSubmissionPages(filter, order),
    options,
    change: (changes: Partial<ListOptions>) => setOptions((known) => ({ ...known, ...changes })),
    isFiltered: Boolean(filter.status || formId || search),
  };
}
