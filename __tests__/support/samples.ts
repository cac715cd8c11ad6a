import { DAY_MS } from '@waypost/domain/days';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const ANSWERS = { asset: 'PUMP-12', inspectedOn: '2027-03-14', condition: 'Good' };

export const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
export const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
export const dayOf = (instant) => instant.slice(0, 10);

/** The body of a valid pump inspection. */
export function inspection(values = {}, extra = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    appId: 'pump-stations',
    formId: 'pump-inspection',
    formVersion: 1,
    values: { ...ANSWERS, ...values },
    createdAt: now,
    submittedAt: now,
    ...extra,
  };
}

/** A real JPEG. No two have the same bytes. */
export async function photo(width = 64, height = 48) {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return Buffer.concat([jpeg, randomBytes(8)]);
}

export function codeFor(prefill, formId = 'pump-inspection') {
  return JSON.stringify({ a: 'pump-stations', f: formId, p: prefill });
}
