import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Device } from '@/services/device/device';
import type { LocalNotification } from '@/services/device/notifications';
import { createDisk, sqliteOn, type Gate } from './disk';
import { createFakePush } from './fakePush';
import { bytesAt, filesOn, uriHolding } from './files';
import { signInFormFor, type Login } from './signInForm';

/** The state of a simulated phone, for a test to set and to look at. */
export function createHardware() {
  return {
    disk: createDisk(),
    push: createFakePush(),
    events: new EventEmitter(),
    login: { email: '', password: '' } as Login,
    clockSkewMs: 0,
    isInForeground: true,
    locales: ['en-US'],
    scheduled: new Map<string, LocalNotification>(),
    shared: [] as Buffer[],
    sendsCrashReports: false,
  };
}
export type Hardware = ReturnType<typeof createHardware>;

export function deviceOn(hardware: Hardware, apiUrl: string, gate: Gate): Device {
  const { disk, events, scheduled } = hardware;
  const subscribeTo = (event: string) => (listener: Parameters<EventEmitter['on']>[1]) => {
    events.on(event, listener);
    return () => void events.off(event, listener);
  };

  return {
    apiUrl,
    sqlite: sqliteOn(disk, gate),
    files: filesOn(disk, gate),
    signInBrowser: signInFormFor(() => hardware.login),
    createPush: () => hardware.push,
    system: {
      appVersion: '1.0.0',
      newId: randomUUID,
      now: () => Date.now() + hardware.clockSkewMs,
      locales: () => hardware.locales,
      tap() {},
      openSettings: async () => void events.emit('settings opened'),
      onLink: subscribeTo('link'),
    },
    lifecycle: {
      isInForeground: () => hardware.isInForeground,
      onChange: subscribeTo('lifecycle'),
    },
    network: {
      async adapter(config) {
        await gate(`network ${config.method?.toUpperCase()} ${config.url}`);
        return axios.getAdapter('http')(config);
      },
      fetch: (url, request) => gate(`network POST ${url}`).then(() => fetch(url, request)),
      isConnected: async () => true,
      onChange: subscribeTo('network'),
    },
    secrets: {
      get: async (key) => disk.secrets.get(key) ?? null,
      set: (key, value) => gate(`file secret ${key}`).then(() => void disk.secrets.set(key, value)),
      remove: (key) => gate(`file secret ${key}`).then(() => void disk.secrets.delete(key)),
    },
    notifications: {
      isAllowed: async () => true,
      askPermission: async () => true,
      schedule: async (notification) => void scheduled.set(notification.id, notification),
      scheduledIds: async () => [...scheduled.keys()],
      cancel: async (id) => void scheduled.delete(id),
      onTap: subscribeTo('notification tapped'),
    },
    // A "PDF" here is the HTML it was printed from, and a picture passes through unchanged.
    documents: {
      printPdf: async (html) => uriHolding(Buffer.from(html)),
      share: async (uri) => void hardware.shared.push(bytesAt(uri)),
    },
    images: {
      shrink: async (uri) => uri,
      toDataUrl: async (uri) => uri,
      pixelsOf: () => Promise.reject(new Error('A simulated phone cannot decode pictures')),
      snapshot: () => Promise.reject(new Error('A simulated phone has no screen')),
    },
    cameraPermission: { check: async () => 'granted', ask: async () => 'granted' },
    locator: { locate: async () => 'denied' },
    backgroundSync: { register() {} },
    crashReports: {
      setEnabled: (enabled) => void (hardware.sendsCrashReports = enabled),
      report() {},
    },
    DatePicker: () => null,
  };
}
