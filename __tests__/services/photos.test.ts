import { uriHolding } from '@/dev/phone/files';
import { SERVER_ERROR, setUpPhones } from '../support/phones';
import { photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const somePhotos = (count) => Promise.all(Array.from({ length: count }, () => photo()));
const photoFieldOf = (editor) => editor.form.fields.find(({ type }) => type === 'photo');

let phone, files;
beforeEach(async () => {
  phone = await phoneOf(org.worker);
  ({ files } = phone.hardware.disk);
});
const writes = () => phone.calls.filter((call) => !call.startsWith('GET'));

test('typing, a photo a moment later, then a kill: the draft has both', async () => {
  const { draft } = await phone.fillInspection(
    { notes: 'Just typed' },
    { photos: await somePhotos(1) },
  );
  await phone.restart();
  expect((await phone.stored(draft.id)).values).toMatchObject({
    notes: 'Just typed',
    photos: [{}],
  });
});

test("fast taps never pass the field's limit", async () => {
  const editor = await phone.fillInspection();
  await Promise.all(
    (await somePhotos(6)).map((bytes) =>
      editor.addPicture(photoFieldOf(editor), uriHolding(bytes)),
    ),
  );
  expect([editor.fields.answers().photos.length, files.size]).toEqual([3, 3]);
});

test('saving markup again replaces the copy, and leaves the original as it was', async () => {
  const [original, firstCopy, secondCopy] = await somePhotos(3);
  const editor = await phone.fillInspection({}, { photos: [original] });
  const [{ id }] = editor.fields.answers().photos;

  for (const copy of [firstCopy, secondCopy]) {
    await editor.setMarkup(photoFieldOf(editor), id, { uri: uriHolding(copy), marks: [] });
  }

  expect([...files.values()]).toEqual([original, secondCopy]);
});

test("a draft's marks can be edited again", async () => {
  const marks = [
    {
      tool: 'arrow',
      color: '#FF2D20',
      points: [
        [1, 2],
        [3, 4],
      ],
    },
  ];
  const editor = await phone.fillInspection({}, { photos: await somePhotos(1) });
  const [{ id }] = editor.fields.answers().photos;
  await editor.setMarkup(photoFieldOf(editor), id, { uri: uriHolding(await photo()), marks });

  const resumed = await phone.services.drafts.resume(editor.draft.id);

  expect(await resumed.marksOn(photoFieldOf(resumed), id)).toEqual(marks);
});

test('deleting a photo removes its file', async () => {
  const editor = await phone.fillInspection({}, { photos: await somePhotos(2) });
  await editor.removePicture(photoFieldOf(editor), editor.fields.answers().photos[0].id);
  expect(files.size).toBe(1);
});

test('deleting a draft removes its files', async () => {
  const { draft } = await phone.fillInspection({}, { photos: await somePhotos(2) });
  await phone.services.submissions.remove(draft.id);
  expect(files.size).toBe(0);
});

test('the database holds no file address, so the documents folder can move', async () => {
  await phone.whileOffline(async () => phone.inspect({}, { photos: await somePhotos(1) }));
  const [database] = phone.hardware.disk.databases.values();
  expect(JSON.stringify(database.exec('SELECT * FROM photos, submissions, outbox'))).not.toMatch(
    /data:image|\.jpg/,
  );
});

test('when the third of five photos fails, the submission waits and only that photo goes again', async () => {
  const answers = { summary: 'Slipped', severity: 'First aid' };
  const id = await phone.whileOffline(async () =>
    phone.submit({ formId: 'injury-report', answers, photos: await somePhotos(5) }),
  );
  const third = `PUT /media/${(await phone.stored(id)).values.photos[2].id}`;
  phone.spoil((call) => (call === third ? SERVER_ERROR : undefined));
  await phone.sync();
  expect(await phone.statusOf(id)).toBe('queued');

  phone.goOnline();
  await phone.sync();

  expect(writes()).toEqual([third, 'POST /submissions']);
});

test('a photo that the server has lost is uploaded again', async () => {
  phone.spoil((call) => (call === 'POST /submissions' ? 'drop-request' : undefined));
  const id = await phone.inspect({}, { photos: await somePhotos(1) });
  await phone.settle();
  await server.db.deleteFrom('media').where('orgId', '=', org.id).execute();

  phone.goOnline();
  await phone.sync();

  expect(await phone.statusOf(id)).toBe('synced');
});

describe("when a queued photo's file has gone", () => {
  let id;
  beforeEach(async () => {
    id = await phone.whileOffline(async () => phone.inspect({}, { photos: await somePhotos(2) }));
    files.delete([...files.keys()][0]);
    await phone.sync();
  });

  test('the submission stops, and names the cause', async () => {
    expect(await phone.queue()).toMatchObject([
      { entityId: id, stopped: true, reason: { code: 'photo_missing' } },
    ]);
  });

  test('a copy opens with the photo that is left', async () => {
    const { draftId, leftBehind } = await phone.services.copies.reopen(id);
    expect([(await phone.stored(draftId)).values.photos.length, leftBehind]).toEqual([
      1,
      ['Photos'],
    ]);
  });
});

test.each([
  [29, 3],
  [31, 2],
])(
  "%d days on, %d files are left of a synced, a queued and a draft submission's",
  async (days, left) => {
    await phone.inspect({}, { photos: await somePhotos(1) });
    await phone.sync();
    await phone.whileOffline(async () => phone.inspect({}, { photos: await somePhotos(1) }));
    await phone.fillInspection({}, { photos: await somePhotos(1) });

    await phone.tidyUpAfterDays(days);

    expect(files.size).toBe(left);
  },
);
