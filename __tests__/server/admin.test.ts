import { readFile, writeFile } from 'node:fs/promises';
import { adminProgram } from '@/server/admin/program';
import { readSettings } from '@/server/settings';
import { clientFor } from '../support/client';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const scratchFile = (name) => `${server.settings.MEDIA_DIR}/${name}`;

async function admin(command) {
  let printed = '';
  const terminal = {
    open: async () => server.context,
    output: { write: (text) => (printed += text) },
  };
  await adminProgram(terminal).parseAsync(command.split(' '), { from: 'user' });
  return printed.trim();
}

test('four commands lead from nothing to a stored submission', async () => {
  await admin(
    'org add Acme --name Acme --time-zone Europe/Paris --color 0B6B5D --logo assets/icon.png',
  );
  await admin('user add acme Zoe@example.com --name Zoë --role Worker');
  await admin('app publish acme dev/demo/apps/pump-stations.json');
  const zoe = clientFor(server.url, await admin('token add acme zoe@example.com'));

  const id = await zoe.submit();

  expect((await zoe.pull()).records('submission')).toMatchObject([{ id }]);
});

test('user add ends with the password link', async () => {
  expect(await admin(`user add ${org.id} zoe@example.com --name Zoë --role worker`)).toMatch(
    /\nhttp:\S+\/auth\/set-password\?token=\w+$/,
  );
});

test('user list shows a changed role and a disabled person', async () => {
  await admin(`user role ${org.id} ana@example.com manager`);
  await admin(`user disable ${org.id} ana@example.com`);
  expect(await admin(`user list ${org.id}`)).toMatch(/^ana@example.com +manager +Ana \(disabled\)/);
});

test('token revoke ends a token', async () => {
  await admin(`token revoke ${org.id} ana@example.com`);
  expect((await org.worker.get('/apps')).status).toBe(401);
});

test('form export writes the CSV', async () => {
  const id = await org.worker.submit();
  await admin(`form export ${org.id} pump-inspection --out ${scratchFile('out.csv')}`);
  expect(await readFile(scratchFile('out.csv'), 'utf8')).toContain(id);
});

test('a definition saved with a byte-order mark publishes', async () => {
  await writeFile(scratchFile('app.json'), '\uFEFF{"id": "empty", "name": "Empty"}');
  expect(await admin(`app publish ${org.id} ${scratchFile('app.json')}`)).toBe(
    'Published empty, version 1.',
  );
});

test.each([
  ['user list nope', 'There is no organization "nope"'],
  ['org add x --name X --time-zone Mars', 'timeZone: Use a time zone such as Europe/Paris'],
  ['org add x --name X --time-zone IST', 'timeZone: Use a time zone such as Europe/Paris'],
  ['org add x --name X --logo package.json', 'The file cannot be read as an image'],
  ['org add x --name X --logo missing.png', 'The file missing.png cannot be read'],
])('"%s" says what is wrong', async (command, message) => {
  await expect(admin(command)).rejects.toThrow(message);
});

test('every missing or bad setting is named at once, without its value', () => {
  expect(() =>
    readSettings({
      DATABASE_URL: 'mysql://secret',
      PORT: 'http',
      ASSISTANT_BASE_URL: 'http://127.0.0.1',
    }),
  ).toThrow(
    /^DATABASE_URL: (?!.*secret).*\nPUBLIC_URL: .*\nPORT: .*\nMEDIA_DIR: .*\nASSISTANT_MODEL: .*$/,
  );
});
