import { signedInSchema, signInStartSchema, type SignedIn } from '@waypost/domain/auth';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Credentials } from './api/authorize';
import { readReply, send } from './api/transport';
import { announceInBackground } from './business/notices';
import { databaseName, userFolder } from './business/paths';
import type { Device } from './device/device';
import { Failure } from './failure';
import { createI18n } from './i18n';
import { startRoutines } from './routines';
import { openServices, type Services } from './services';

const SESSION_KEY = 'session';
const LAST_ORG_KEY = 'lastOrg';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedOut'; lastOrg: string; wasEnded: boolean }
  | { phase: 'signedIn'; services: Services }
  | { phase: 'broken'; error: unknown };

/** Who is signed in on this phone. Only a confirmed sign-out ever deletes their data. */
export function createSession(device: Device) {
  const { secrets } = device;
  const store = createStore<SessionState>(() => ({ phase: 'starting' }));
  const i18n = createI18n(device.system);
  const inTurn = pLimit(1);
  let current:
    { services: Services; credentials: Credentials; stopRoutines(): Promise<void> } | undefined;

  const remember = (credentials: Credentials) =>
    secrets.set(SESSION_KEY, JSON.stringify(credentials));

  /** Opens the user's data, and signs them in if `isReady` finds it fit. */
  async function enter(
    credentials: Credentials,
    isReady: (services: Services) => Promise<boolean>,
  ) {
    const services = await openServices(device, credentials, {
      onRefreshed: remember,
      onEnded: () =>
        void inTurn(async () => current?.services === services && leave({ wasEnded: true })).catch(
          () => {},
        ),
    });
    try {
      if (!(await isReady(services))) return await leave();
      current = { services, credentials, stopRoutines: await startRoutines(services, i18n) };
      store.setState({ phase: 'signedIn', services }, true);
    } finally {
      if (!current) await services.close();
    }
  }

  async function closeCurrent() {
    const closing = current;
    current = undefined;
    await closing?.stopRoutines();
    await closing?.services.close();
  }

  async function leave({ wasEnded = false } = {}) {
    await current?.services.drafts.saveOpen();
    await secrets.remove(SESSION_KEY);
    store.setState(
      { phase: 'signedOut', lastOrg: (await secrets.get(LAST_ORG_KEY)) ?? '', wasEnded },
      true,
    );
    await closeCurrent();
  }

  /** Needs no network. A failure here keeps everything, and can be tried again. */
  function restore(): Promise<void> {
    return inTurn(async () => {
      const { phase } = store.getState();
      if (phase !== 'starting' && phase !== 'broken') return;
      const stored = await secrets.get(SESSION_KEY);
      if (!stored) return leave();
      // On iOS a session can outlive an uninstall, and then has no data behind it.
      await enter(JSON.parse(stored), ({ db, userId }) =>
        db.read(async ({ users }) => Boolean(await users.find(userId))),
      );
    }).catch((error: unknown) => store.setState({ phase: 'broken', error }, true));
  }

  async function signIn(typedOrg: string): Promise<void> {
    const { user, org, accessToken, refreshToken } = await signInWithBrowser(device, typedOrg);
    const credentials = { userId: user.id, accessToken, refreshToken };
    await inTurn(() =>
      enter(credentials, async ({ db }) => {
        await db.write(async ({ users, orgs }) => {
          await orgs.put([org]);
          await users.put([user]);
        });
        await secrets.set(LAST_ORG_KEY, org.id);
        await remember(credentials);
        return true;
      }),
    );
  }

  /** Hands the phone over. This user's unsent work stays, and goes out when they sign in again. */
  async function switchUser() {
    const body = { refreshToken: current?.credentials.refreshToken };
    await leave();
    // Offline, the session is left to expire by itself.
    send(device, { method: 'POST', path: '/auth/sign-out', body }).catch(() => {});
  }

  async function signOut() {
    if (!current) return;
    const { userId } = current.credentials;
    await switchUser();
    await device.sqlite.remove(databaseName(userId));
    await device.files.removeFolder(userFolder(userId));
  }

  async function syncInBackground() {
    await restore();
    await current?.services.sync.runNow();
    if (current && !device.lifecycle.isInForeground()) {
      await announceInBackground(current.services, i18n.t);
    }
  }

  return {
    device,
    store,
    i18n,
    restore,
    signIn,
    switchUser: () => inTurn(switchUser),
    signOut: () => inTurn(signOut),
    syncInBackground,
    /** Lets go of the database and stays signed in, as when the app is closed. */
    close: () => inTurn(closeCurrent),
  };
}
export type Session = ReturnType<typeof createSession>;

async function signInWithBrowser(device: Device, typedOrg: string): Promise<SignedIn> {
  const post = (path: string, body: object) => send(device, { method: 'POST', path, body });
  const { org, signInPath } = readReply(
    await post('/auth/start', { org: typedOrg }),
    signInStartSchema,
  );
  const code = await device.signInBrowser.signIn(device.apiUrl + signInPath, org);
  if (!code) throw new Failure('sign_in_cancelled');
  return readReply(await post('/auth/token', code), signedInSchema);
}
