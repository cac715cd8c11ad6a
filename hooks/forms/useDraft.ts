import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/session';
import type { DraftEditor } from '@/services/business/draftEditor';
import { reasonFor, type Reason } from '@/services/failure';
import type { DraftSource } from '../routes';

interface Opened {
  editor?: DraftEditor;
  failure?: Reason;
}

/** Opens a new or stored draft for as long as its screen is mounted. */
export function useDraft(source: DraftSource): Opened {
  const { drafts, device } = useServices();
  const [opened, setOpened] = useState<Opened>({});

  useEffect(() => {
    const opening =
      'draftId' in source ? drafts.resume(source.draftId, source.taskId) : drafts.start(source);
    opening.then(
      (editor) => setOpened({ editor }),
      (error: unknown) => setOpened({ failure: reasonFor(error) }),
    );
    return () => void opening.then((editor) => editor.close()).catch(device.crashReports.report);
  }, [device, drafts, source]);

  return opened;
}
