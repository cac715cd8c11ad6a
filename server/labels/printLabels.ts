import { Html, html } from '@waypost/domain/html';
import { palette } from '@waypost/domain/palette';
import { getForm } from '../apps/forms';
import type { Context } from '../context';
import { getOrg } from '../orgs/orgs';
import { readLabels } from './readLabels';

const STYLE = new Html(`
  @page { size: A4; margin: 10mm; }
  body { margin: 0; font: 9pt/1.3 'Noto Sans', sans-serif; }
  figure { float: left; box-sizing: border-box; width: 63mm; height: 69mm; margin: 0; padding: 2mm;
    border: 0.2mm dashed ${palette.outline}; text-align: center; break-inside: avoid; }
  svg { width: 50mm; height: 50mm; }
  figure div { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  b { font-size: 13pt; }`);

/** A PDF of QR labels, twelve to an A4 page, from a CSV of prefilled answers. */
export async function printLabels(
  { db, printPdf }: Context,
  orgId: string,
  formId: string,
  file: Buffer,
): Promise<Buffer> {
  const org = await getOrg(db, orgId);
  const form = await getForm(db, orgId, formId);
  const { default: qrcode } = await import('qrcode');

  const figures: Html[] = [];
  for (const { code, caption } of readLabels(form, file)) {
    const svg = new Html(await qrcode.toString(code, { type: 'svg', errorCorrectionLevel: 'M' }));
    figures.push(
      html`<figure>${svg}<div><b>${caption}</b></div><div>${form.title} · ${org.name}</div></figure>`,
    );
  }
  return printPdf(
    html`<!doctype html><meta charset="utf-8" /><title>${form.title}</title><style>${STYLE}</style>${figures}`
      .markup,
  );
}
