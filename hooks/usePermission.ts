import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '@/contexts/session';

/** Checks again whenever the user comes back, since they may have been to the system's settings. */
export function usePermission<State>(check: () => Promise<State>, ask = check): State | undefined {
  const { lifecycle } = useDevice();
  const isFocused = useIsFocused();
  const [state, setState] = useState<State>();
  useEffect(() => {
    if (!isFocused) return;
    void ask().then(setState);
    return lifecycle.onChange((isInForeground) => isInForeground && check().then(setState));
  }, [check, ask, isFocused, lifecycle]);
  return state;
}
