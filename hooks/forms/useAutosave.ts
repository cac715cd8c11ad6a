import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/contexts/editor';
import { useDevice } from '@/contexts/session';
import { reasonFor, type Reason } from '@/services/failure';
import { confirm } from '../confirm';
import { useGo } from '../routes';

const AUTOSAVE_MS = 5000;

/** Saves every 5 s, on going to the background and on leaving. Returns why the last save failed. */
export function useAutosave(): Reason | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const { lifecycle } = useDevice();
  const go = useGo();
  const [failure, setFailure] = useState<Reason | null>(null);

  useEffect(() => {
    const save = () =>
      editor.save().then(
        () => setFailure(null),
        (error: unknown) => setFailure(reasonFor(error)),
      );
    const timer = setInterval(save, AUTOSAVE_MS);
    const unsubscribe = lifecycle.onChange(save);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [editor, lifecycle]);

  function confirmLoss(error: unknown): Promise<boolean> {
    const lines = [t(`reasons.${reasonFor(error).code}`)];
    return confirm({
      title: t('fill.notSaved'),
      lines,
      action: t('fill.leaveAnyway'),
      isDestructive: true,
    });
  }

  usePreventRemove(true, async ({ data }) => {
    if (await editor.save().then(() => true, confirmLoss)) go.dispatch(data.action);
  });

  return failure;
}
