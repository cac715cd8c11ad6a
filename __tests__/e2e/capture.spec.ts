import sharp from 'sharp';
import { codeFor } from '../support/samples';
import { expect, test } from './support/fixtures';

async function openInspection(newPhone, person, options) {
  const phone = await newPhone(person, options);
  await phone.openApp();
  await phone.tap('New: Pump inspection');
  await phone.fillInspection('PUMP-12');
  return phone;
}

async function openCamera(phone) {
  await phone.tap('Camera (0 / 3)');
  // In a browser, expo-camera reports ready before its first frame has come.
  await expect(phone.page.locator('video')).toHaveJSProperty('readyState', 4);
}

async function submitAndFetch(phone, org) {
  await phone.tap('Submit');
  await expect(phone.button(/^PUMP-12.*Synced/)).toBeVisible();
  return (await org.rows('submissions'))[0];
}

async function pixelsOf(person, mediaId) {
  const { bytes } = await person.get(`/media/${mediaId}`);
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  function colourAt(across, down) {
    const start =
      (Math.round(down * info.height) * info.width + Math.round(across * info.width)) * 3;
    const [red, green] = data.subarray(start);
    if (red - green > 150) return 'red';
    return ['dark', 'grey', 'white'][Math.floor(green / 86)];
  }
  return { size: `${info.width}x${info.height}`, colourAt };
}

test('a scanned code opens its form, prefilled', async ({ newPhone, org, camera }) => {
  await camera.showCodes(codeFor({ asset: 'PUMP-12' }));
  const phone = await newPhone(org.worker);
  await phone.openApp();

  await phone.tap('Scan');

  await expect(phone.field('Pump')).toHaveValue('PUMP-12');
});

test('the scanner stays open and takes the next code', async ({ newPhone, org, camera }) => {
  await camera.showCodes(codeFor({ asset: 'PUMP-12' }), codeFor({ asset: 'PUMP-13' }));
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap('Scan');
  await expect(phone.field('Pump')).toHaveValue('PUMP-12');

  await phone.back();

  await expect(phone.heading('Scan a code')).toBeVisible();
  await expect(phone.field('Pump')).toHaveValue('PUMP-13');
});

test('the scanner says why a code is no use', async ({ newPhone, org, camera }) => {
  await camera.showCodes('not a payload', codeFor({}, 'someone-elses-form'));
  const phone = await newPhone(org.worker);
  await phone.openApp();

  await phone.tap('Scan');

  await expect(phone.text('Unreadable code')).toBeVisible();
  await expect(phone.text('This code is not for an app you can use')).toBeVisible();
});

test("a field's own scan button takes the text of any code", async ({ newPhone, org, camera }) => {
  await camera.showCodes('Süd & 3');
  const phone = await openInspection(newPhone, org.worker);
  await phone.tap('Scan Pump');
  await expect(phone.field('Pump')).toHaveValue('Süd & 3');
});

test('a link that comes before sign-in opens its form afterwards', async ({ newPhone, org }) => {
  const query = new URLSearchParams({
    a: 'pump-stations',
    f: 'pump-inspection',
    p: '{"asset":"PUMP-7"}',
  });
  const phone = await newPhone(null, { path: `/?${query}` });
  await phone.enterPassword(org.worker.email);
  await expect(phone.field('Pump')).toHaveValue('PUMP-7');
});

test("the camera stops at the field's limit", async ({ newPhone, org }) => {
  const phone = await openInspection(newPhone, org.worker);
  await openCamera(phone);

  for (const count of [1, 2, 3]) {
    await phone.tap('Take a photo');
    await expect(phone.text(`${count} / 3`)).toBeVisible();
  }

  await expect(phone.button('Take a photo')).toBeDisabled();
  await expect(phone.text('Photo limit reached for this field')).toBeVisible();
});

test('an arrow is flattened into a full-size copy, and the original is kept', async ({
  newPhone,
  org,
  camera,
}) => {
  await camera.showGreyWall({ width: 2560, height: 1920 });
  const phone = await openInspection(newPhone, org.worker);
  await openCamera(phone);
  await phone.tap('Take a photo');
  await phone.tap('Mark up photo 1');

  await phone.draw('The photo, to draw on', [0.2, 0.25], [0.8, 0.25]);
  await phone.tap('Save');
  await phone.tap('Done');

  const [{ id, annotatedId }] = (await submitAndFetch(phone, org)).answers.photos;
  const copy = await pixelsOf(org.worker, annotatedId);
  const original = await pixelsOf(org.worker, id);
  expect([copy.size, original.size]).toEqual(['2048x1536', '2048x1536']);
  expect([0.15, 0.25, 0.79, 0.85].map((across) => copy.colourAt(across, 0.25))).toEqual([
    'grey',
    'red',
    'red',
    'grey',
  ]);
  expect(copy.colourAt(0.99, 0.99)).toBe('grey');
  expect(original.colourAt(0.5, 0.25)).toBe('grey');
});

test('a signature reaches the server as it was drawn', async ({ newPhone, org }) => {
  const phone = await openInspection(newPhone, org.worker);
  await phone.tap('Sign');

  await phone.draw('Sign above the line', [0.5, 0.1], [0.5, 0.7]);
  await phone.tap('Save');

  const { colourAt } = await pixelsOf(
    org.worker,
    (await submitAndFetch(phone, org)).answers.signature.id,
  );
  expect([colourAt(0.5, 0.4), colourAt(0.2, 0.4)]).toEqual(['dark', 'white']);
});

test('a submission records where it was made', async ({ newPhone, org }) => {
  const phone = await openInspection(newPhone, org.worker);
  await phone.tap('Use my location');
  await expect(phone.text('51.50072, -0.12462 (±8 m)')).toBeVisible();

  const place = { lat: 51.50072, lng: -0.12462, accuracyM: 8 };
  expect(await submitAndFetch(phone, org)).toMatchObject({
    location: place,
    answers: { position: place },
  });
});

test('with location denied, a form still submits', async ({ newPhone, org }) => {
  const phone = await openInspection(newPhone, org.worker, { permissions: ['camera'] });
  expect(await submitAndFetch(phone, org)).toMatchObject({ location: null });
});

test('with the camera denied, photo and scan fields say so', async ({ newPhone, org }) => {
  const phone = await openInspection(newPhone, org.worker, { permissions: ['geolocation'] });
  await expect(phone.text('Camera access is off')).toHaveCount(2);
  await expect(phone.button('Open settings')).toHaveCount(2);
});
