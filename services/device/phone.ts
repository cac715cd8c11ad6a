import { createStreamPush } from '../api/push';
import { backgroundSync } from './backgroundSync';
import { cameraPermission } from './camera';
import { createCrashReports } from './crashReports';
import { SystemDatePicker } from './datePicker';
import type { Device } from './device';
import { documents } from './documents';
import { files } from './files';
import { images } from './images';
import { lifecycle } from './lifecycle';
import { locator } from './locator';
import { network } from './network';
import { notifications } from './notifications';
import { secrets } from './secrets';
import { signInBrowser } from './signInBrowser';
import { sqlite } from './sqlite';
import { system } from './system';

export function createPhone(settings: { apiUrl: string; sentryDsn?: string }): Device {
  return {
    apiUrl: settings.apiUrl.replace(/\/+$/, ''),
    system,
    lifecycle,
    network,
    sqlite,
    files,
    secrets,
    signInBrowser,
    cameraPermission,
    images,
    locator,
    notifications,
    documents,
    backgroundSync,
    crashReports: createCrashReports(settings.sentryDsn),
    DatePicker: SystemDatePicker,
    createPush: createStreamPush,
  };
}
