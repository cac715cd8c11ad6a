import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import type { Unsubscribe } from './device';

export interface System {
  appVersion: string;
  newId(): string;
  /** The phone's own clock, which may be wrong. */
  now(): number;
  /** The user's preferred locales, such as `fr-CA`, best first. */
  locales(): string[];
  tap(): void;
  openSettings(): Promise<void>;
  /** Also calls back with the link that started the app. */
  onLink(listener: (url: string) => void): Unsubscribe;
}

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  newId: randomUUID,
  now: () => Date.now(),
  locales: () => getLocales().map(({ languageTag }) => languageTag),
  tap() {
    // Not every phone has a motor.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
  openSettings: Linking.openSettings,
  onLink(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
