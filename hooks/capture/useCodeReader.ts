import type { BarcodeScanningResult } from 'expo-camera';
import { useRef, useState } from 'react';
import { useDevice } from '@/contexts/session';
import { createScanGate } from '@/services/business/scanGate';
import { useGo } from '../routes';
import { useShowFailure } from '../useAction';

/** Hands each code on once, and none while the last is still being acted on. */
export function useCodeReader(onCode: (text: string) => Promise<void>) {
  const { system } = useDevice();
  const go = useGo();
  const showFailure = useShowFailure();
  const [gate] = useState(() => createScanGate(system.now));
  // A ref, because frames arrive faster than state updates.
  const isBusy = useRef(false);

  async function onScanned({ raw, data }: Pick<BarcodeScanningResult, 'raw' | 'data'>) {
    // On Android, `data` is a tidied version of the payload.
    const text = raw ?? data;
    if (isBusy.current || !go.isFocused() || !gate.isFresh(text)) return;
    isBusy.current = true;
    system.tap();
    await onCode(text).catch(showFailure);
    isBusy.current = false;
  }

  return { onScanned, onCameraReady: gate.resume };
}
