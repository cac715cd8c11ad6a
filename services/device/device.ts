import type { Api } from '../api/api';
import type { PushService } from '../api/push';
import type { BackgroundSync } from './backgroundSync';
import type { CameraPermission } from './camera';
import type { CrashReports } from './crashReports';
import type { DatePicker } from './datePicker';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Images } from './images';
import type { Lifecycle } from './lifecycle';
import type { Locator } from './locator';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Secrets } from './secrets';
import type { SignInBrowser } from './signInBrowser';
import type { Sqlite } from './sqlite';
import type { System } from './system';

/** Everything that only a phone can do. The entry point hands it to the app. */
export interface Device {
  apiUrl: string;
  system: System;
  lifecycle: Lifecycle;
  network: Network;
  sqlite: Sqlite;
  files: Files;
  secrets: Secrets;
  signInBrowser: SignInBrowser;
  cameraPermission: CameraPermission;
  images: Images;
  locator: Locator;
  notifications: Notifications;
  documents: Documents;
  backgroundSync: BackgroundSync;
  crashReports: CrashReports;
  DatePicker: DatePicker;
  createPush(api: Api): PushService;
}

export type Unsubscribe = () => void;
