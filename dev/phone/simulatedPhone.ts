import type { Answers } from '@waypost/domain/answers';
import { setImmediate } from 'node:timers/promises';
import type { NewDraft } from '@/services/business/drafts';
import type { DraftEditor } from '@/services/business/draftEditor';
import type { Device } from '@/services/device/device';
import type { Services } from '@/services/services';
import { createSession, type Session } from '@/services/session';
import { rollBackAll } from './disk';
import { uriHolding } from './files';
import { createHardware, deviceOn } from './hardware';
import type { Login } from './signInForm';

export interface Filling extends NewDraft {
  answers: Answers;
  /** For the form's first photo field. */
  photos?: Buffer[];
}

/** The app's real session, services, sync engine and SQLite, with no screens. */
export class SimulatedPhone {
  readonly hardware = createHardware();
  session: Session;
  /** Called before each database, file or network call, which fails if this throws. */
  beforeCall: (call: string) => void | Promise<void> = () => {};
  private launches = 0;
  private callCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly parts: Partial<Device> = {},
  ) {
    this.session = this.launch();
  }

  private launch(): Session {
    const launch = this.launches;
    const device = deviceOn(this.hardware, this.apiUrl, async (call) => {
      // On a phone each of these calls crosses to native code, and other work runs meanwhile.
      await setImmediate();
      this.callCount += 1;
      if (launch === this.launches) await this.beforeCall(call);
      if (launch !== this.launches) throw new Error('The app was killed');
    });
    return createSession({ ...device, ...this.parts });
  }

  get services(): Services {
    const state = this.session.store.getState();
    if (state.phase !== 'signedIn') throw new Error(`The phone is ${state.phase}`);
    return state.services;
  }

  async signIn(org: string, login: Login): Promise<void> {
    this.hardware.login = login;
    await this.session.signIn(org);
  }

  /** Every network call fails from now on. */
  loseSignal(): void {
    this.beforeCall = (call) =>
      call.startsWith('network') ? Promise.reject(new Error('No signal')) : undefined;
  }

  /** Resolves once the app has stopped making calls. */
  async idle(): Promise<void> {
    for (let seen = -1; seen !== this.callCount;) {
      seen = this.callCount;
      for (let turn = 0; turn < 5; turn += 1) await setImmediate();
    }
  }

  /** From this instant, nothing that the running app tries reaches the disk or the network. */
  kill(): void {
    this.launches += 1;
    rollBackAll(this.hardware.disk);
  }

  async restart(): Promise<void> {
    this.kill();
    await this.session.close();
    this.session = this.launch();
    await this.session.restore();
  }

  async fillIn({ answers, photos = [], ...draft }: Filling): Promise<DraftEditor> {
    const editor = await this.services.drafts.start(draft);
    for (const field of editor.form.fields) {
      if (field.key in answers) editor.setAnswer(field, answers[field.key]);
    }
    const photoField = editor.form.fields.find(({ type }) => type === 'photo');
    for (const photo of photos) {
      if (photoField) await editor.addPicture(photoField, uriHolding(photo));
    }
    return editor;
  }

  /** Returns the submission's id. */
  async submit(filling: Filling): Promise<string> {
    const editor = await this.fillIn(filling);
    const problems = await editor.submit();
    await editor.close();
    if (problems.size > 0) {
      throw new Error(`These answers are not valid: ${[...problems.keys()].join(', ')}`);
    }
    return editor.draft.id;
  }
}
