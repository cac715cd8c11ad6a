import { DAY_MS } from '@waypost/domain/days';
import { LOGIN_PAGE, startFaultyProxy, type NetworkFault } from '../network/faultyProxy';
import { SimulatedPhone } from '../phone/simulatedPhone';
import type { Random } from '../random';
import { emailOf, provision, TEST_PASSWORD, type Identity } from '../server/standInSignIn';
import type { Backend } from './backend';
import type { Ledger } from './ledger';

const NETWORK_FAULTS: [string, NetworkFault][] = [
  ['request dropped', 'drop-request'],
  ['request cut', 'cut-request'],
  ['reply dropped', 'drop-reply'],
  ['reply cut', 'cut-reply'],
  ['Wi-Fi login page', LOGIN_PAGE],
  ['5xx', { status: 502, body: 'Bad gateway' }],
];
const WRITES_TO_DISK = /^(file write|database (INSERT|REPLACE|UPDATE|COMMIT))/;

/** One person's phone, with faults that strike it while `isStormy`. */
export async function createTroubledPhone(
  identity: Identity,
  backend: Backend,
  ledger: Ledger,
  random: Random,
) {
  await provision(backend.db, identity);
  const proxy = await startFaultyProxy(backend.url());
  const phone = new SimulatedPhone(proxy.url);
  const signIn = () =>
    phone.signIn(identity.org, { email: emailOf(identity), password: TEST_PASSWORD });
  await signIn();
  await phone.services.sync.runNow();
  const { userId } = phone.services;
  const state = { isStormy: false, isKilled: false, writesToRefuse: 0, turnsWithoutSignal: 0 };

  function strikes(kind: string, probability: number): boolean {
    const doesStrike = state.isStormy && random.chance(probability);
    if (doesStrike) ledger.noteFault(kind);
    return doesStrike;
  }

  proxy.faultFor = () => {
    proxy.target = backend.url();
    const [kind, fault] = random.pick(NETWORK_FAULTS);
    return strikes(kind, 0.25) ? fault : undefined;
  };

  phone.beforeCall = (call) => {
    if (!state.isStormy) return;
    if (strikes('app killed', 0.0005)) {
      state.isKilled = true;
      return phone.kill();
    }
    if (call.startsWith('network') && state.turnsWithoutSignal > 0) throw new Error('No signal');
    if (!WRITES_TO_DISK.test(call)) return;
    if (strikes('phone disk full', 0.001)) state.writesToRefuse = random.between(1, 5);
    state.writesToRefuse -= 1;
    if (state.writesToRefuse >= 0) throw new Error('database or disk is full');
  };

  return {
    phone,
    userId,
    state,
    isManager: identity.role === 'manager',

    async strikeBetweenTurns() {
      state.turnsWithoutSignal -= 1;
      if (strikes('long spell without signal', 0.01)) {
        state.turnsWithoutSignal = random.between(3, 60);
      }
      if (strikes('clock jump', 0.03)) {
        phone.hardware.clockSkewMs = random.between(-400, 400) * DAY_MS;
      }
      if (strikes('token expired', 0.03)) {
        await backend.db.deleteFrom('tokens').where('userId', '=', userId).execute();
      }
      if (strikes('session ended', 0.01)) {
        await backend.db.deleteFrom('sessions').where('userId', '=', userId).execute();
      }
    },

    /** Does what a person would after a crash or a sign-out. Says whether the app is usable now. */
    async recover(): Promise<boolean> {
      if (state.isKilled) {
        state.isKilled = false;
        await phone.restart();
      }
      await phone.session.restore();
      const phase = () => phone.session.store.getState().phase;
      if (phase() === 'signedOut') await signIn().catch(() => {});
      return phase() === 'signedIn';
    },

    stop: () => phone.session.close().then(proxy.stop),
  };
}
export type TroubledPhone = Awaited<ReturnType<typeof createTroubledPhone>>;
