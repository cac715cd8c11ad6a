import type { Org } from '@waypost/domain/people';
import { buffer } from 'node:stream/consumers';
import { createGzip } from 'node:zlib';
import type { Context } from '../context';
import { exportCsv } from '../exports/csv';
import { composeMail } from '../mail/compose';
import type { Attachment, Mail } from '../mail/mailer';
import { submissionsIn, type StoredRun } from './build';

// Encoding adds over a third, and the whole mail must stay under 20 MB.
const MOST_ATTACHED_BYTES = 14_000_000;

export async function composeReportMail(
  context: Context,
  org: Org,
  run: StoredRun,
  fileKey: string,
): Promise<Mail> {
  const name = `${run.templateId}_${run.rangeFrom}_${run.rangeTo}`;
  const days = `${run.rangeFrom} to ${run.rangeTo}`;
  const paragraphs = [`This is the report "${run.title}" for ${days}.`];
  const attachments: Attachment[] = [];

  const pdf = await buffer(await context.media.open(fileKey));
  const fits = pdf.length <= MOST_ATTACHED_BYTES;
  if (fits) attachments.push({ filename: `${name}.pdf`, content: pdf });
  else {
    paragraphs.push('The PDF is too large to mail. A manager can share it from the Reports tab.');
  }

  if (run.isPartial) {
    const csv = await csvWithin(context, run, name, MOST_ATTACHED_BYTES - (fits ? pdf.length : 0));
    if (csv) attachments.push(csv);
    paragraphs.push(
      csv
        ? 'The range is too large for one PDF. The attached CSV has every submission.'
        : 'The range is too large for one PDF, and its CSV is too large to mail. A manager can export it from the Reports tab.',
    );
  }
  return {
    ...composeMail(org, { subject: `${run.title}, ${days}`, paragraphs }),
    to: run.recipients,
    attachments,
  };
}

async function csvWithin(
  context: Context,
  run: StoredRun,
  name: string,
  room: number,
): Promise<Attachment | undefined> {
  const openCsv = () => exportCsv(context, run.orgId, run.formId, submissionsIn(context.db, run));
  const plain = await readWithin(await openCsv(), room);
  if (plain) return { filename: `${name}.csv`, content: plain };
  const packed = await readWithin((await openCsv()).compose(createGzip()), room);
  return packed && { filename: `${name}.csv.gz`, content: packed };
}

async function readWithin(
  stream: AsyncIterable<Buffer>,
  room: number,
): Promise<Buffer | undefined> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of stream) {
    bytes += chunk.length;
    if (bytes > room) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
