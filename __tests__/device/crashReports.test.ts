import * as Sentry from '@sentry/react-native';
import { createCrashReports } from '@/services/device/crashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  close: jest.fn(),
  captureException: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

const DSN = 'https://key@sentry.example.com/1';
const beforeSend = (event) => Sentry.init.mock.lastCall[0].beforeSend(event);

test.each([
  ['consent', DSN, false],
  ['a DSN', undefined, true],
])('Sentry does not start without %s', (_name, dsn, hasConsent) => {
  createCrashReports(dsn).setEnabled(hasConsent);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('withdrawing consent closes Sentry, and drops what it would flush', () => {
  const crashReports = createCrashReports(DSN);
  crashReports.setEnabled(true);
  crashReports.setEnabled(false);
  expect([Sentry.close.mock.calls.length, beforeSend({})]).toEqual([1, null]);
});

test('an event keeps its stack, and loses everything that could hold an answer or a token', () => {
  createCrashReports(DSN).setEnabled(true);
  const sent = beforeSend({
    message: 'private',
    exception: {
      values: [
        { type: 'TypeError', value: 'private', stacktrace: { frames: [{ function: 'submit' }] } },
      ],
    },
    breadcrumbs: [{ message: 'private' }],
    request: { headers: { Authorization: 'private' } },
    extra: { answers: 'private' },
    contexts: { device: { name: 'private', model: 'Pixel' } },
  });
  expect(JSON.stringify(sent)).toContain('submit');
  expect(JSON.stringify(sent)).not.toContain('private');
});
