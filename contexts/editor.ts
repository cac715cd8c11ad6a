import { createContext } from 'react';
import type { DraftEditor } from '@/services/business/draftEditor';
import { useProvided } from './useProvided';

/** The draft that Form Fill and its camera, markup and signature screens all work on. */
export const EditorContext = createContext<DraftEditor | null>(null);

export function useEditor(): DraftEditor {
  return useProvided(EditorContext);
}
