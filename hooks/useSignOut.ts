import { useTranslation } from 'react-i18next';
import { useServices, useSession } from '@/contexts/session';
import { totalOf } from '@/services/sync/status';
import { confirm } from './confirm';
import { useAction } from './useAction';

export function useSignOut() {
  const { t } = useTranslation();
  const session = useSession();
  const { db } = useServices();

  async function warningLines(): Promise<string[]> {
    const { waiting, stopped } = totalOf(await db.read(({ outbox }) => outbox.counts()));
    const drafts = (await db.read(({ submissions }) => submissions.draftCounts())).reduce(
      (sum, count) => sum + count.drafts,
      0,
    );
    const count = waiting + stopped + drafts;
    if (count === 0) return [t('settings.signOutSafe')];
    return [
      t('settings.signOutLoss', { count }),
      t('settings.signOutCounts', { waiting, drafts, stopped }),
      t('settings.signOutInstead'),
    ];
  }

  return useAction(async () => {
    const question = {
      title: t('settings.signOutTitle'),
      action: t('settings.signOut'),
      isDestructive: true,
    };
    if (await confirm({ ...question, lines: await warningLines() })) await session.signOut();
  });
}
