import { chromium } from 'playwright-core';
import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { readCode } from '@waypost/domain/codes';
import { findChromium } from '@/server/reports/printer';
import { setUpServer } from '../support/server';

const { org } = setUpServer();
const print = (file) =>
  org.admin.post('/admin/forms/pump-inspection/labels', file, { type: 'text/csv' });

const DRAW_FIRST_PAGE = `async (library, data) => {
  const { getDocument } = await import('data:text/javascript;base64,' + library);
  const page = await (await getDocument({ data: atob(data) }).promise).getPage(1);
  const viewport = page.getViewport({ scale: 2 });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  return canvas.toDataURL().split(',')[1];
}`;

/** Draws the PDF as a printer would, with pdf.js in Chromium, and scans the result. */
async function codesOn(pdf) {
  const library = await readFile('node_modules/unpdf/dist/pdfjs.mjs', 'base64');
  const browser = await chromium.launch({
    executablePath: findChromium(process.env.CHROMIUM_PATH),
  });
  const page = await browser.newPage({ offline: true });
  const png = await page
    .evaluate(`(${DRAW_FIRST_PAGE})('${library}', '${pdf.toString('base64')}')`)
    .finally(() => browser.close());

  prepareZXingModule({
    overrides: {
      wasmBinary: await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    },
  });
  return (
    await readBarcodes(new Uint8Array(Buffer.from(png, 'base64')), { formats: ['QRCode'] })
  ).map(({ text }) => readCode(text));
}

test('a printed label scans as its form and answers', async () => {
  const { bytes } = await print('Pump;Notes;Pressure (bar)\nPUMP-7;Süd & 3;3,5');
  expect(await codesOn(bytes)).toEqual([
    {
      appId: 'pump-stations',
      formId: 'pump-inspection',
      prefill: { asset: 'PUMP-7', notes: 'Süd & 3', pressure: 3.5 },
    },
  ]);
});

test.each([
  ['an answer that the form would refuse', 'asset\nPUMP-1\nVALVE-2', 'Row 3, asset'],
  ['a day that reads two ways', 'asset,inspectedOn\nPUMP-1,03/04/2027', 'Row 2, inspectedOn'],
  ['an unknown column', 'asset,colour\nPUMP-1,red', 'Column "colour"'],
  ['too much for one code', `notes\n${'x'.repeat(2100)}`, 'Row 2'],
])('%s stops the printing, and is named', async (_name, file, place) => {
  expect((await print(file)).body.mistakes).toMatchObject([{ place }]);
});
