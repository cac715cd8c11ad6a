import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AbsentRecord } from '@/components/base/AbsentRecord';
import { EditorContext } from '@/contexts/editor';
import { useDraft } from '@/hooks/forms/useDraft';
import type { Routes, ScreenProps } from '@/hooks/routes';
import { AnnotateScreen } from '../capture/AnnotateScreen';
import { CameraScreen } from '../capture/CameraScreen';
import { FieldScannerScreen } from '../capture/FieldScannerScreen';
import { SignatureScreen } from '../capture/SignatureScreen';
import { FieldViewScreen } from './FieldViewScreen';
import { FormFillScreen } from './FormFillScreen';

const Stack = createNativeStackNavigator<Routes>();

/** Form Fill and the screens that add to its draft. */
export function FormNavigator({ route: { params } }: ScreenProps<'Form'>) {
  const { t } = useTranslation();
  const { editor, failure } = useDraft(params);
  if (!editor) return <AbsentRecord title={t('tasks.fields.formId')} isLoading={!failure} />;

  return (
    <EditorContext value={editor}>
      <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false }}>
        <Stack.Screen
          name="Fill"
          component={FormFillScreen}
          initialParams={'draftId' in params ? params : {}}
        />
        <Stack.Screen name="FieldView" component={FieldViewScreen} />
        <Stack.Screen name="FieldScanner" component={FieldScannerScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Annotate" component={AnnotateScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} />
      </Stack.Navigator>
    </EditorContext>
  );
}
