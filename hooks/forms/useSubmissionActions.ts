import { manages } from '@waypost/domain/people';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '@/contexts/session';
import type { SubmissionDetail, SubmissionSummary } from '@/services/business/submissions';
import { confirm } from '../confirm';
import { useGo } from '../routes';
import { useAction } from '../useAction';
import { useReportLanguage } from '../useSpelling';

export function useDeleteSubmission(
  { submission, title }: SubmissionSummary,
  onDeleted?: () => void,
) {
  const { t } = useTranslation();
  const { submissions } = useServices();
  return useAction(async () => {
    const lines = [
      t(submission.status === 'synced' ? 'submission.deleteSynced' : 'submission.deleteLocal'),
    ];
    const question = {
      title: t('submission.deleteTitle', { title }),
      lines,
      action: t('common.delete'),
      isDestructive: true,
    };
    if (!(await confirm(question))) return;
    await submissions.remove(submission.id);
    onDeleted?.();
  });
}

export function useSubmissionActions(detail: SubmissionDetail) {
  const { submission, review, successor } = detail;
  const { user } = useAccount();
  const { copies, reports } = useServices();
  const language = useReportLanguage();
  const go = useGo();

  const isReplaced = Boolean(
    submission.replacedById || (successor && successor.status !== 'draft'),
  );
  const wasTurnedDown = submission.status === 'rejected' || review === 'rejected';

  return {
    canReopen: wasTurnedDown && submission.userId === user.id && !isReplaced,
    canDelete:
      submission.status === 'rejected' || (submission.status === 'synced' && manages(user)),
    reopen: useAction(async () => go.replace('Form', await copies.reopen(submission.id))),
    share: useAction(() => reports.shareSubmission(detail, language)),
    remove: useDeleteSubmission(detail, go.goBack),
  };
}
