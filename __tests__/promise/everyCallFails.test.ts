import { DISK_FULL, setUpPhones } from '../support/phones';
import { photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);

/** Submits with the nth database, file or network call failing. Undefined when there is no nth. */
async function outcomeWithFailing(phone, nth, fail) {
  const [notes, picture] = [`Call ${nth}`, await photo()];
  const editor = await phone.fillInspection({ notes }, { photos: [picture] });
  await phone.idle();
  let calls = 0;
  phone.beforeCall = () => ((calls += 1) === nth ? fail(phone) : undefined);
  await editor.submit().then(phone.settle, () => {});
  phone.beforeCall = () => {};
  if (calls < nth) return undefined;

  await phone.restart();
  await phone.sync();
  const { status, values } = await phone.stored(editor.draft.id);
  const copies = (await org.rows('submissions')).filter(({ answers }) => answers.notes === notes);
  const [{ id: photoId }] = values.photos;
  const hasPhoto =
    status === 'draft'
      ? await phone.services.photos.isOnPhone(photoId)
      : (await org.worker.get(`/media/${photoId}`)).bytes.equals(picture);
  return `${status}, ${copies.length} on the server, ${hasPhoto ? 'with' : 'without'} its photo`;
}

test.each([
  ['fails', () => Promise.reject(DISK_FULL)],
  ['kills the app', (phone) => phone.kill()],
])(
  'whichever call from Submit to synced %s, the work is delivered once or is still a draft',
  async (_name, fail) => {
    const phone = await phoneOf(org.worker);
    const outcomes = new Set();
    for (let nth = 1; ; nth += 1) {
      const outcome = await outcomeWithFailing(phone, nth, fail);
      if (!outcome) break;
      outcomes.add(outcome);
    }
    expect([...outcomes].sort()).toEqual([
      'draft, 0 on the server, with its photo',
      'synced, 1 on the server, with its photo',
    ]);
  },
);
