import type { FieldDef } from '@waypost/domain/forms';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/contexts/editor';
import { confirm } from '../confirm';
import { useAction } from '../useAction';

export function useRemovePicture(field: FieldDef) {
  const { t } = useTranslation();
  const editor = useEditor();
  return useAction(async (id: string) => {
    const title = t(field.type === 'signature' ? 'signature.deleteTitle' : 'camera.deleteTitle');
    if (await confirm({ title, action: t('common.delete'), isDestructive: true })) {
      await editor.removePicture(field, id);
    }
  });
}
