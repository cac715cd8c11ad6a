import { carryOver, oldestAcceptedVersion } from '@waypost/domain/versions';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/contexts/editor';
import { confirm } from '../confirm';
import { useCurrentForm } from '../queries';
import { useGo } from '../routes';
import { useAction } from '../useAction';

/** Where the draft's version stands against the published one, and the way to move to it. */
export function useNewerVersion() {
  const { t } = useTranslation();
  const editor = useEditor();
  const go = useGo();
  const current = useCurrentForm(editor.form.id);
  const currentVersion = current?.version ?? 0;
  const isTooOld = editor.form.version < oldestAcceptedVersion(currentVersion);

  const move = useAction(async () => {
    if (!current) return;
    const labels = carryOver(editor.form, current, editor.fields.answers()).leftBehind.map(
      ({ label }) => label,
    );
    const outcome =
      labels.length > 0
        ? t('fill.willNotCarryOver', { labels: labels.join(', ') })
        : t('fill.allCarryOver');
    const lines = isTooOld ? [t('fill.tooOld'), outcome] : [outcome];
    if (!(await confirm({ title: t('fill.moveTitle'), lines, action: t('fill.moveAction') }))) {
      return;
    }
    await editor.moveTo(current);
    go.replace('Form', { draftId: editor.draft.id });
  });

  return { isAvailable: editor.form.version < currentVersion, isTooOld, move };
}
