import { useState } from 'react';
import { currentForm } from '@/services/business/apps';
import type {
  SubmissionFilter,
  SubmissionOrder,
} from '@/services/database/repositories/submissionQueries';
import { useLiveQuery } from './useLiveQuery';

// Reads that several screens share. Each is undefined while loading, and null for a missing record.

const PAGE_ROWS = 30;

export function useApp(appId: string) {
  return useLiveQuery({
    on: ['apps'],
    key: appId,
    load: ({ db }) => db.read(async ({ apps }) => (await apps.find(appId)) ?? null),
  });
}

export function useChoices(appId: string) {
  return useLiveQuery({
    on: ['preferences', 'queued'],
    key: appId,
    load: ({ preferences }) => preferences.of(appId),
  });
}

export function useCurrentForm(formId: string | null) {
  return useLiveQuery({
    on: ['apps', 'forms'],
    key: formId,
    load: async ({ db }) =>
      (await db.read((repositories) => currentForm(repositories, formId ?? ''))) ?? null,
  });
}

export function usePeople() {
  const people = useLiveQuery({ on: ['users'], load: ({ crew }) => crew.people() }) ?? [];
  return {
    people,
    nameOf: (id: string | null) => people.find((person) => person.id === id)?.displayName ?? '',
  };
}

export function useSubmission(id: string | null) {
  return useLiveQuery({
    on: ['submissions', 'workflow_runs'],
    key: id,
    load: ({ submissions }) => submissions.detail(id ?? ''),
  });
}

export function useSubmissionPages(filter: SubmissionFilter, order: SubmissionOrder = 'newest') {
  const [limit, setLimit] = useState(PAGE_ROWS);
  const rows = useLiveQuery({
    on: ['submissions', 'workflow_runs', 'outbox'],
    key: [filter, order, limit],
    load: ({ submissions }) => submissions.list(filter, order, limit),
  });
  return { rows, loadMore: () => rows?.length === limit && setLimit(limit + PAGE_ROWS) };
}

export function useApprovals() {
  return useLiveQuery({
    on: ['workflow_runs', 'outbox', 'users'],
    load: ({ approvals }) => approvals.list(),
  });
}
