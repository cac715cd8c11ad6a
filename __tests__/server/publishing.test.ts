import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { setUpServer } from '../support/server';

const { org } = setUpServer();
const placesOfMistakes = async (edit) =>
  (await org.publish(edit)).body.mistakes.map(({ place }) => place);
const textField = (key) => ({ key, label: key, type: 'text' });

test('only a form that changed gets a new version', async () => {
  const { body } = await org.publish(({ forms }) => forms[0].fields.push(textField('extra')));
  expect(body.forms.map(({ version }) => version)).toEqual([2, 1]);
});

test('publishing the same definition again raises no version', async () => {
  expect((await org.publish()).body).toMatchObject({
    version: 1,
    forms: [{ version: 1 }, { version: 1 }],
  });
});

test('an earlier version of a form can still be read', async () => {
  await org.publish(({ forms }) => (forms[0].title = 'Renamed'));
  expect((await org.worker.get('/forms/pump-inspection?version=1')).body.title).toBe(
    'Pump inspection',
  );
});

test.each([
  [
    'a duplicate key',
    ({ forms }) => forms[1].fields.push(textField('summary')),
    'forms[1].fields[3].key',
  ],
  [
    'a reserved key',
    ({ forms }) => forms[1].fields.push(textField('constructor')),
    'forms[1].fields[3].key',
  ],
  ['a bad regex', ({ forms }) => (forms[0].fields[0].regex = '('), 'forms[0].fields[0].regex'],
  ['a misspelt setting', ({ forms }) => (forms[0].fields[0].requierd = true), 'forms[0].fields[0]'],
  [
    'an unknown type',
    ({ forms }) => (forms[0].fields[0].type = 'video'),
    'forms[0].fields[0].type',
  ],
  [
    'a minimum above the maximum',
    ({ forms }) => (forms[0].fields[3].min = 50),
    'forms[0].fields[3].min',
  ],
  ['a dangling title field', ({ forms }) => (forms[0].titleField = 'gone'), 'forms[0].titleField'],
  [
    'a field that depends on itself',
    ({ forms }) => (forms[0].fields[5].visibleIf = { key: 'leak', op: 'eq', value: true }),
    'forms[0].fields[5].visibleIf',
  ],
  [
    'a trigger on a value that cannot occur',
    ({ workflows }) => (workflows[0].when.value = 'Broken'),
    'workflows[0].when.value',
  ],
  [
    'an approver who is not a manager',
    ({ workflows }) => (workflows[0].steps[0].config.approvers = ['ana@example.com']),
    'workflows[0].steps[0].config.approvers[0]',
  ],
  ['a bad schedule', ({ reports }) => (reports[0].schedule = 'Mondays'), 'reports[0].schedule'],
  [
    'a dangling data scope',
    ({ agents }) => (agents[0].dataScopes = ['form:gone']),
    'agents[0].dataScopes[0]',
  ],
  [
    'a dangling action',
    ({ agents }) => (agents[0].actions[0].workflowId = 'gone'),
    'agents[0].actions[0].workflowId',
  ],
  [
    'an average of text',
    ({ dashboards }) => (dashboards[0].widgets[1].fieldKey = 'notes'),
    'dashboards[0].widgets[1].fieldKey',
  ],
  [
    'more than 500 fields',
    ({ forms }) =>
      forms[1].fields.push(...Array.from({ length: 500 }, (_, index) => textField(`f${index}`))),
    'forms[1].fields',
  ],
  [
    'more than 10,000 options',
    ({ forms }) =>
      (forms[1].fields[1].options = Array.from({ length: 10_001 }, (_, index) => `o${index}`)),
    'forms[1].fields[1].options',
  ],
])('%s is refused at its place', async (_name, edit, place) => {
  expect(await placesOfMistakes(edit)).toEqual([place]);
});

test('several mistakes are named at once', async () => {
  const places = await placesOfMistakes(({ forms }) => {
    forms[0].fields[0].regex = '(';
    forms[1].titleField = 'gone';
  });
  expect(places).toEqual(['forms[0].fields[0].regex', 'forms[1].titleField']);
});

test('a definition of two million junk items is refused after the first twenty', async () => {
  expect(await placesOfMistakes((app) => (app.forms = Array(2_000_000).fill(0)))).toHaveLength(20);
});

test('a refused definition changes nothing', async () => {
  await org.publish(({ forms }) => {
    forms[0].title = 'Renamed';
    forms[1].titleField = 'gone';
  });
  expect((await org.worker.get('/forms/pump-inspection')).body.version).toBe(1);
});

test("another app cannot take a form's id", async () => {
  const { body } = await org.admin.put('/admin/apps/second', {
    id: 'second',
    name: 'Second',
    forms: [pumpStations.forms[0]],
  });
  expect(body.message).toBe('forms[0].id: The app "pump-stations" already uses "pump-inspection"');
});

test('a withdrawn app is no longer listed', async () => {
  await org.admin.delete('/admin/apps/pump-stations');
  expect((await org.worker.get('/apps')).body.apps).toEqual([]);
});

test('publishing names the phones that last synced on a version now refused', async () => {
  await org.worker.pull();
  await org.publishNewVersions(2);
  await org.colleague.pull();

  const { body } = await org.publish(({ forms }) => (forms[0].title = 'Fourth'));

  expect(body.stranded).toMatchObject([
    { email: org.worker.email, formId: 'pump-inspection', formVersion: 1 },
  ]);
});
