import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { useEditor } from '@/contexts/editor';
import { useGo } from '../routes';
import { useAction } from '../useAction';
import { useAutosave } from './useAutosave';
import { useFreshPlace } from './useFreshPlace';
import { useNewerVersion } from './useNewerVersion';

export function useFormFill(showField: (key: string) => void) {
  const { t } = useTranslation();
  const editor = useEditor();
  const go = useGo();
  const saveFailure = useAutosave();
  const freshPlace = useFreshPlace();
  const newerVersion = useNewerVersion();

  const submit = useAction(async () => {
    Keyboard.dismiss();
    if (newerVersion.isTooOld) return newerVersion.move.run();

    const [firstProblemKey] = (await editor.submit(freshPlace())).keys();
    if (firstProblemKey) return showField(firstProblemKey);
    Toast.show({ type: 'success', text1: t('fill.submitted'), visibilityTime: 2000 });
    if (go.isFocused()) go.goBack();
  });

  return { submit, saveFailure, newerVersion };
}
