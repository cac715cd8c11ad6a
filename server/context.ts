import { APP_REDIRECT_URI } from '@waypost/domain/auth';
import type { Logger } from 'pino';
import { createCatalogs, type Catalogs } from './apps/catalog';
import { createModel, type Model } from './assistant/model';
import { createCallerFinder, type Caller } from './auth/callers';
import { connect, type Connection } from './database/connect';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import { createFolderStore } from './media/folderStore';
import { createS3Store } from './media/s3Store';
import type { MediaStore } from './media/store';
import { createPrinter, type Printer } from './reports/printer';
import type { Settings } from './settings';

/** Everything that the server reaches outside itself, handed to each route, job and command. */
export interface Context extends Connection {
  publicUrl: string;
  trustProxy: string;
  /** Where the sign-in page may send someone back to. */
  redirectUris: string[];
  findCaller(token: string): Promise<Caller | undefined>;
  catalogs: Catalogs;
  media: MediaStore;
  printPdf: Printer;
  mailer: Mailer | undefined;
  model: Model | undefined;
  log: Logger;
}

export function createContext(settings: Settings): Context {
  const connection = connect(settings.DATABASE_URL);
  return {
    ...connection,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY,
    redirectUris: [APP_REDIRECT_URI],
    findCaller: createCallerFinder(connection.db),
    catalogs: createCatalogs(connection.db),
    media: settings.MEDIA_DIR ? createFolderStore(settings.MEDIA_DIR) : createS3Store(settings),
    printPdf: createPrinter(settings.CHROMIUM_PATH),
    mailer: createMailer(settings),
    model: createModel(settings),
    log: createLog('info'),
  };
}
