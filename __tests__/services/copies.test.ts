import { setUpPhones } from '../support/phones';
import { photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const PLACE = { lat: 1, lng: 2, accuracyM: 3 };

let phone, rejected, picture;
beforeEach(async () => {
  phone = await phoneOf(org.worker);
  picture = await photo();
  const editor = await phone.fillInspection({ notes: 'Kept' }, { photos: [picture] });
  await org.publishNewVersions(2);
  await org.publish(({ forms }) => forms[0].fields.splice(9, 1));
  await editor.submit(PLACE);
  await phone.sync();
  rejected = await phone.stored(editor.draft.id);
});

const reopen = () => phone.services.copies.reopen(rejected.id);

async function submitCopy() {
  const editor = await phone.services.drafts.resume((await reopen()).draftId);
  await editor.submit({ lat: 50, lng: 50, accuracyM: 5 });
  await phone.sync();
  return (await org.rows('submissions'))[0];
}

test('a copy says which answers did not carry over', async () => {
  expect((await reopen()).leftBehind).toEqual(['Notes']);
});

test("a copy is on the current version, with the first one's time and place", async () => {
  expect(await submitCopy()).toMatchObject({
    formVersion: 4,
    submittedAt: rejected.submittedAt,
    location: PLACE,
  });
});

test("a copy's photo has its own id and the same bytes", async () => {
  const [{ id }] = (await submitCopy()).answers.photos;
  expect(id).not.toBe(rejected.values.photos[0].id);
  expect((await org.worker.get(`/media/${id}`)).bytes).toEqual(picture);
});

test('reopening twice gives the same draft', async () => {
  const [first, second] = await Promise.all([reopen(), reopen()]);
  expect(second.draftId).toBe(first.draftId);
});

test('once a copy is submitted, no other can be made', async () => {
  await submitCopy();
  await expect(reopen()).rejects.toMatchObject({ code: 'already_replaced' });
});

test('the rejected one stays readable, and stops needing attention', async () => {
  await submitCopy();
  expect([(await phone.stored(rejected.id)).values.notes, await phone.bar()]).toEqual([
    'Kept',
    'synced',
  ]);
});
