import type { Place } from '@waypost/domain/answers';
import * as Location from 'expo-location';
import { sleep } from '@/utils/sleep';

const PATIENCE_MS = 30_000;
const RECENT_MS = 60_000;

export interface Fix {
  place: Place;
  /** By the phone's own clock. */
  takenAt: number;
}

export interface Locator {
  locate(): Promise<Fix | 'denied' | 'unavailable'>;
}

// On Android, asking pauses the app even when there is nothing to ask.
async function isAllowed(): Promise<boolean> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return granted || (canAskAgain && (await Location.requestForegroundPermissionsAsync()).granted);
}

async function findPosition(): Promise<Location.LocationObject | null> {
  const current = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  // Indoors, the call above can wait for ever.
  const position = await Promise.race([current.catch(() => null), sleep(PATIENCE_MS)]);
  return position ?? Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
}

export const locator: Locator = {
  async locate() {
    try {
      if (!(await isAllowed())) return 'denied';
      const coords = (await findPosition())?.coords;
      if (!coords || coords.accuracy === null || coords.accuracy < 0) return 'unavailable';
      return {
        place: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
        takenAt: Date.now(),
      };
    } catch {
      return 'unavailable';
    }
  },
};
