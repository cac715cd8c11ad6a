import { answerInCode } from '@waypost/domain/codes';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/capture/CodeScanner';
import { useEditor } from '@/contexts/editor';
import type { ScreenProps } from '@/hooks/routes';

export function FieldScannerScreen({ navigation, route }: ScreenProps<'FieldScanner'>) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { field } = route.params;

  async function takeAnswer(text: string) {
    const answer = answerInCode(text, field.key);
    if (!answer) return t('scanner.nothingForField');
    editor.setAnswer(field, answer);
    editor.fields.validate(field);
    navigation.goBack();
    return undefined;
  }

  return <CodeScanner title={field.label} onCode={takeAnswer} />;
}
