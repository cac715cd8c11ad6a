import type { Device } from '@/services/device/device';
import { createSignInBrowser } from '@/services/device/signInBrowser';
import { system } from '@/services/device/system';
import { DateField } from './DateField';
import { createDocuments } from './documents';
import { files } from './files';
import { createNotifications } from './notifications';
import { installQrDecoder } from './qrDecoder';

/** What a browser lacks of a phone. Everything else in the preview is the real thing. */
export function browserStandIns(apiUrl: string): Partial<Device> {
  void installQrDecoder();
  return {
    files,
    secrets: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    signInBrowser: createSignInBrowser(`${location.origin}/`),
    system: {
      ...system,
      openSettings: async () => alert("On a phone, this opens the system's settings."),
    },
    notifications: createNotifications(),
    documents: createDocuments(apiUrl),
    backgroundSync: { register() {} },
    DatePicker: DateField,
  };
}
