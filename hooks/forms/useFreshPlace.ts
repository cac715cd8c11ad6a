import type { Place } from '@waypost/domain/answers';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/contexts/session';
import type { Fix } from '@/services/device/locator';

const LOOK_AGAIN_MS = 45_000;
const FRESH_MS = 2 * 60_000;

/**
 * Looks for the phone's position while a form is open, so that Submit never has to wait for one.
 */
export function useFreshPlace(): () => Place | null {
  const { locator, system } = useDevice();
  const latest = useRef<Fix>(undefined);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isOpen = true;
    async function look() {
      const found = await locator.locate();
      if (typeof found === 'object') latest.current = found;
      if (isOpen && found !== 'denied') timer = setTimeout(look, LOOK_AGAIN_MS);
    }
    void look();
    return () => {
      isOpen = false;
      clearTimeout(timer);
    };
  }, [locator]);

  return () => {
    const fix = latest.current;
    return fix && Math.abs(system.now() - fix.takenAt) < FRESH_MS ? fix.place : null;
  };
}
