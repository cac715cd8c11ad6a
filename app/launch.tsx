import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Device } from '@/services/device/device';
import { createSession } from '@/services/session';
import { App } from './App';

export function launch(device: Device): void {
  // Screens and background sync share this session, and so one connection and one sync engine.
  const session = createSession(device);
  device.backgroundSync.register(session.syncInBackground);
  void preventAutoHideAsync();
  registerRootComponent(() => <App session={session} />);
}
