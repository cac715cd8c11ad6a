import { AppState } from 'react-native';
import type { Unsubscribe } from './device';

export interface Lifecycle {
  isInForeground(): boolean;
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export const lifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
