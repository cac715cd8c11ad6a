import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { appDefinitionSchema } from '@waypost/domain/apps';
import { App } from '@/app/App';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { databaseName } from '@/services/business/paths';
import { openDatabase } from '@/services/database/database';

const USER = {
  id: 'ana',
  orgId: 'acme',
  displayName: 'Ana',
  email: 'ana@example.com',
  role: 'worker',
};
const ORG = { id: 'acme', name: 'Acme', brandColor: '#0B6B5D', timeZone: 'UTC', historyDays: 90 };
const PATIENT = { timeout: 20_000 };

let phone;
afterEach(() => act(() => phone?.session.close()));

export const findText = (text) => screen.findByText(text, {}, PATIENT);
export const findField = (label) => screen.findByLabelText(label, {}, PATIENT);

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name }, PATIENT);
  await happen(() => fireEvent.press(control));
}

/** Lets an event, and the database work that it sets off, run to the end. */
export async function happen(event) {
  await act(async () => {
    event();
    await phone.idle();
  });
  // What was rendered as a result starts reads of its own.
  await act(() => phone.idle());
}

/** The whole app on real SQLite, as a worker who synced earlier and now has no signal. */
export async function renderApp({ parts, seed } = {}) {
  phone = new SimulatedPhone('http://127.0.0.1', parts);
  phone.loseSignal();
  const { sqlite, secrets } = phone.session.device;
  const app = appDefinitionSchema.parse(pumpStations);
  const forms = app.forms.map((form) => ({ ...form, appId: app.id, version: 1 }));

  const db = await openDatabase(sqlite, databaseName(USER.id));
  await db.write(async (repositories) => {
    await repositories.orgs.put([ORG]);
    await repositories.users.put([USER]);
    await repositories.apps.put([{ ...app, forms }]);
    await repositories.forms.put(forms);
    await seed?.(repositories);
  });
  await secrets.set('session', JSON.stringify({ userId: USER.id }));

  render(<App session={phone.session} />);
  await press(/Pump stations/);
  return phone;
}

export async function renderInspection(options) {
  await renderApp(options);
  await press('New: Pump inspection');
  await findField('Pump');
  await happen(() => {});
  return { phone, stored: () => phone.services.db.read(({ submissions }) => submissions.all()) };
}
