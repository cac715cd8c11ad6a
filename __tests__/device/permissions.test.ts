import { execFileSync } from 'node:child_process';
import { EXPO_CLI } from '@/dev/paths';

let android, ios;
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(
    execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], { env }),
  );
  ({ android, ios } = config._internal.modResults);
});

test('Android asks only for what the app uses', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
  );
});

test('Android keeps the app out of backups', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for the camera and for location while in use, each with its own reason', () => {
  // The development client adds the local network, and takes it out of a release build.
  const asked = Object.entries(ios.infoPlist).filter(([key]) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  expect(Object.fromEntries(asked)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scan codes'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('where a form was filled in'),
  });
});
