import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Agent } from '@waypost/domain/assistant';
import type { FieldDef } from '@waypost/domain/forms';
import type { ReportTemplate } from '@waypost/domain/reports';
import type { Task } from '@waypost/domain/tasks';
import type { NewDraft } from '@/services/business/drafts';

export type DraftSource =
  NewDraft | { draftId: string; taskId?: string | null; leftBehind?: string[] };

export type Routes = {
  AppList: undefined;
  AppHome: { appId: string };
  Arrange: { appId: string };
  Scanner: undefined;
  Form: DraftSource;
  Submission: { id: string };
  AssetHistory: { appId: string; formId: string; asset: string };
  Task: { id: string };
  TaskForm: { appId: string; task?: Task };
  Approvals: undefined;
  Run: { id: string };
  Notices: undefined;
  Chat: { appId: string; agent: Agent };
  Report: { appId: string; template: ReportTemplate };
  Crew: undefined;
  Settings: undefined;
  Queue: undefined;
  Language: undefined;
  Privacy: undefined;

  // These are inside `Form`, and share its draft.
  Fill: { leftBehind?: string[] };
  FieldView: undefined;
  FieldScanner: { field: FieldDef };
  Camera: { field: FieldDef };
  Annotate: { field: FieldDef; photoId: string };
  Signature: { field: FieldDef };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useGo() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
