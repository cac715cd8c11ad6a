import { randomUUID } from 'node:crypto';
import { readdir, rename } from 'node:fs/promises';
import sharp from 'sharp';
import { cleanUp } from '@/server/jobs/cleanUp';
import { daysAgo, photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

describe('in a folder', () => {
  const { server, org } = testStore({});

  test('a write that fails leaves no partial file', async () => {
    await server.context.media.put(`${org.id}/key`, failingHalfWay()).catch(() => {});
    expect(await readdir(`${server.settings.MEDIA_DIR}/.incoming`)).toEqual([]);
  });

  test('a folder that cannot be written gives a 5xx, and the same upload works afterwards', async () => {
    const { MEDIA_DIR } = server.settings;
    const upload = org.worker.put.bind(null, `/media/${randomUUID()}`, await photo(), {
      type: 'image/jpeg',
    });
    await rename(MEDIA_DIR, `${MEDIA_DIR}-away`);
    const during = await upload();
    await rename(`${MEDIA_DIR}-away`, MEDIA_DIR);
    expect([during.status, (await upload()).status]).toEqual([500, 200]);
  });
});

if (!TEST_S3_URL) process.stderr.write('Skipped the S3 tests: TEST_S3_URL is not set.\n');
(TEST_S3_URL ? describe : describe.skip)('in an S3 bucket', () => {
  testStore({
    MEDIA_DIR: undefined,
    S3_URL: TEST_S3_URL,
    S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
  });
});

async function* failingHalfWay() {
  yield Buffer.alloc(100_000);
  throw new Error('ENOSPC');
}

function testStore(settings) {
  const { server, org } = setUpServer({ settings });
  const put = (bytes, id = randomUUID()) =>
    org.worker.put(`/media/${id}`, bytes, { type: 'image/jpeg' });

  test('a photo comes back byte for byte', async () => {
    const bytes = Buffer.concat([await photo(), Buffer.alloc(1_000_000, 7)]);
    expect(
      (await org.worker.get(`/media/${await org.worker.upload(bytes)}`)).bytes.equals(bytes),
    ).toBe(true);
  });

  test('a PNG is served as a PNG, whatever its header said', async () => {
    const id = await org.worker.upload(
      await sharp(await photo())
        .png()
        .toBuffer(),
    );
    expect((await org.worker.get(`/media/${id}`)).headers.get('content-type')).toBe('image/png');
  });

  test('a resend gets the same key', async () => {
    const [bytes, id] = [await photo(), randomUUID()];
    expect((await put(bytes, id)).body).toEqual((await put(bytes, id)).body);
  });

  test('stored bytes never change', async () => {
    const bytes = await photo();
    const id = await org.worker.upload(bytes);
    expect((await put(await photo(), id)).body.code).toBe('id_in_use');
    expect((await org.worker.get(`/media/${id}`)).bytes).toEqual(bytes);
  });

  test('a write that fails leaves nothing under its key', async () => {
    const { media } = server.context;
    await expect(media.put(`${org.id}/key`, failingHalfWay())).rejects.toThrow('ENOSPC');
    await expect(media.open(`${org.id}/key`)).rejects.toBeDefined();
  });

  test('what is not an image is refused', async () => {
    expect((await put(Buffer.from('<script>go()</script>'))).body.code).toBe('not_an_image');
  });

  test('a photo over 15 MB is refused, even when its length is not announced', async () => {
    const body = new Blob([await photo(), Buffer.alloc(15 * 1024 * 1024)]).stream();
    expect((await put(body)).body.message).toBe('A photo may be 15 MB at most');
  });

  test('a small file that claims huge dimensions is refused', async () => {
    const png = await sharp(await photo())
      .png()
      .toBuffer();
    png.writeUInt32BE(60_000, 16);
    png.writeUInt32BE(60_000, 20);
    expect((await put(png)).body.message).toBe('A photo may have 100 megapixels at most');
  });

  test('a thumbnail fits the edge asked for', async () => {
    const { bytes } = await org.worker.get(
      `/media/${await org.worker.upload(await photo(800, 600))}?edge=200`,
    );
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 200, height: 150 });
  });

  test('a manager sees a photo only once a submission names it', async () => {
    const id = await org.worker.upload();
    const before = await org.manager.get(`/media/${id}`);
    await org.worker.submit({ photos: [{ id }] });
    expect([before.status, (await org.manager.get(`/media/${id}`)).status]).toEqual([404, 200]);
  });

  test('clean-up removes only photos that no submission has named for 30 days', async () => {
    const named = await org.worker.upload();
    await org.worker.submit({ photos: [{ id: named }] });
    await org.worker.upload();
    await org.update('media', { createdAt: daysAgo(31) });
    const recent = await org.worker.upload();

    await cleanUp(server.context);

    expect((await org.rows('media')).map(({ id }) => id).sort()).toEqual([named, recent].sort());
  });

  return { server, org };
}
