import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './confirm';
import { useGo } from './routes';

/** Asks before Back throws changes away. Returns the way to leave once they are saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const go = useGo();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('common.discardChanges'),
      action: t('common.discard'),
      isDestructive: true,
    };
    if (isSaved.current || (await confirm(question))) go.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    go.goBack();
  };
}
