import { useState } from 'react';
import type { Mark } from '@/services/business/marks';
import { useShowFailure } from '../useAction';
import { useDiscardGuard } from '../useDiscardGuard';

interface History {
  marks: Mark[];
  undone: Mark[];
}

/** Marks being drawn, with undo and redo. Saving flattens them, keeps the picture and leaves. */
export function useSketch(
  initial: Mark[],
  keep: (flattenedUri: string, marks: Mark[]) => Promise<void>,
) {
  const showFailure = useShowFailure();
  const [{ marks, undone }, setHistory] = useState<History>({ marks: initial, undone: [] });
  const [isSaving, setIsSaving] = useState(false);
  const hasChanged =
    marks.length !== initial.length || marks.some((mark, index) => mark !== initial[index]);
  const leave = useDiscardGuard(hasChanged);

  async function onFlattened(flattening: Promise<string>) {
    try {
      await keep(await flattening, marks);
      leave();
    } catch (error) {
      showFailure(error);
      setIsSaving(false);
    }
  }

  return {
    marks,
    hasChanged,
    isSaving,
    canRedo: undone.length > 0,
    add: (mark: Mark) => setHistory((history) => ({ marks: [...history.marks, mark], undone: [] })),
    undo: () => setHistory({ marks: marks.slice(0, -1), undone: [...undone, ...marks.slice(-1)] }),
    redo: () => setHistory({ marks: [...marks, ...undone.slice(-1)], undone: undone.slice(0, -1) }),
    clear: () => setHistory({ marks: [], undone: [] }),
    save: () => setIsSaving(true),
    onFlattened,
  };
}
