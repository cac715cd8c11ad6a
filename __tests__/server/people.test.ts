import { setUpServer } from '../support/server';

const { org } = setUpServer();
const importFile = (file) => org.admin.post('/admin/users/import', file, { type: 'text/csv' });
const CLEAN = 'email,name,role\nzoe@example.com,Zoë Díaz,worker\n';

test.each([
  ['a byte-order mark and CRLF', '\uFEFFemail,name,role\r\nzoe@example.com,Zoë Díaz,worker\r\n'],
  ['semicolons', 'email;name;role\nzoe@example.com;Zoë Díaz;worker'],
  ['tabs', 'email\tname\trole\nzoe@example.com\tZoë Díaz\tworker'],
  ['other letter case and spaces', ' E-mail , NAME ,Role\n Zoe@Example.com , Zoë Díaz , Worker '],
  ['empty rows', '\nemail,name,role\n,,\n\nzoe@example.com,Zoë Díaz,worker\n,,\n'],
  ['a title row', 'Crew list, "March";;\n;;\nemail;name;role\nzoe@example.com;Zoë Díaz;worker'],
  ["Excel's separator line", 'sep=;\nemail;name;role\nzoe@example.com;Zoë Díaz;worker'],
  [
    'other columns in another order',
    'Role,Depot,Name,Email\nworker,"North, upper",Zoë Díaz,zoe@example.com',
  ],
])('a file with %s imports cleanly', async (_name, file) => {
  expect((await importFile(file)).body.added).toMatchObject([
    { user: { email: 'zoe@example.com', displayName: 'Zoë Díaz', role: 'worker' } },
  ]);
});

test('each bad row is named, and nobody is added', async () => {
  const { body } = await importFile(`${CLEAN}not-an-email,Bo,worker\n\ncy@example.com,,boss`);
  expect(body.mistakes.map(({ place }) => place)).toEqual([
    'Row 3, email',
    'Row 5, name',
    'Row 5, role',
  ]);
  expect(await org.rows('users')).toHaveLength(4);
});

test('importing twice changes nothing the second time', async () => {
  await importFile(CLEAN);
  expect((await importFile(CLEAN)).body).toEqual({ added: [], updated: 0, unchanged: 1 });
});

test.each([
  ['is Windows-1252', Buffer.from(CLEAN, 'latin1'), 'CSV UTF-8'],
  ['is UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 'CSV UTF-8'],
  ['lacks a column', 'email,name\nzoe@example.com,Zoë', 'no "role" column'],
  ['leaves a quote open', `${CLEAN}bo@example.com,"Bo,worker`, 'Row 3 opens a quote'],
  [
    'has an unquoted comma',
    `${CLEAN}bo@example.com,Lee, Bo,worker`,
    'Row 3 has a value under no heading',
  ],
  ['gives one person two roles', `${CLEAN}zoe@example.com,Zoë Díaz,admin`, 'on an earlier row'],
])('a file that %s gets a message naming the cause', async (_name, file, cause) => {
  expect((await importFile(file)).body.message).toContain(cause);
});

test('disabling someone ends their access at once', async () => {
  await org.admin.patch(`/admin/users/${org.worker.id}`, { disabled: true });
  expect((await org.worker.get('/apps')).status).toBe(401);
});
