import { startFaultyProxy } from '@/dev/network/faultyProxy';
import { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { TEST_PASSWORD } from '@/dev/server/standInSignIn';
import { tidyUp } from '@/services/business/tidyUp';
import { syncStateOf, totalOf } from '@/services/sync/status';
import { ANSWERS, daysAgo } from './samples';

export const SERVER_ERROR = {
  status: 500,
  body: '{"code":"server_error","message":"Something went wrong"}',
};
export const DISK_FULL = new Error('database or disk is full');

/** A simulated phone that reaches the server through a proxy of its own. */
class TestPhone extends SimulatedPhone {
  /** Each call that the phone has made, such as `POST /submissions`. */
  calls = [];

  constructor(proxy, parts) {
    super(proxy.url, parts);
    this.proxy = proxy;
    this.goOnline();
  }

  spoil(faultFor) {
    this.calls = [];
    this.proxy.faultFor = (call) => {
      this.calls.push(call.split('?')[0]);
      return faultFor(call.split('?')[0]);
    };
  }

  goOffline = () => this.spoil(() => 'drop-request');
  goOnline = () => this.spoil(() => undefined);
  signInAs = ({ orgId, email }) => this.signIn(orgId, { email, password: TEST_PASSWORD });
  sync = () => this.services.sync.runNow();
  /** Waits for the sync that queuing has started, without skipping any back-off. */
  settle = () => this.services.sync.run();
  read = (work) => this.services.db.read(work);
  stored = (id) => this.read(({ submissions }) => submissions.find(id));
  statusOf = async (id) => (await this.stored(id))?.status;
  queue = () => this.read(({ outbox }) => outbox.entries());
  bar = async () =>
    syncStateOf(
      this.services.status.getState(),
      totalOf(await this.read(({ outbox }) => outbox.counts())),
    );
  fillInspection = (answers, more) =>
    this.fillIn({ formId: 'pump-inspection', answers: { ...ANSWERS, ...answers }, ...more });
  inspect = (answers, more) =>
    this.submit({ formId: 'pump-inspection', answers: { ...ANSWERS, ...answers }, ...more });

  async tidyUpAfterDays(days) {
    await this.services.db.write(({ settings }) => settings.set('pulledAt', daysAgo(-days)));
    await tidyUp(this.services);
  }

  /** Does the work with no signal. Nothing is sent until the next sync. */
  async whileOffline(work) {
    this.goOffline();
    const result = await work();
    await this.settle();
    this.goOnline();
    return result;
  }

  queueInspections = (count) =>
    this.whileOffline(() => Promise.all(Array.from({ length: count }, () => this.inspect())));
}

/** Returns the way to get a phone that a person has signed in to and synced. */
export function setUpPhones(server) {
  const phones = [];
  afterEach(async () => {
    for (const phone of phones.splice(0)) {
      await phone.session.close();
      await phone.proxy.stop();
    }
  });

  return async function phoneOf(person, parts) {
    const phone = new TestPhone(await startFaultyProxy(server.url), parts);
    phones.push(phone);
    await phone.signInAs(person);
    await phone.sync();
    phone.goOnline();
    return phone;
  };
}
