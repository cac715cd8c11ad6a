import { z } from 'zod';
import { scalarSchema } from './conditions';
import { limits } from './limits';
import { byteLength, cleanText } from './text';

/** What one of our QR codes, or a `waypost://` link, asks for. */
export interface FormCode {
  appId: string;
  formId: string;
  prefill: Record<string, unknown>;
}

const payloadSchema = z.object({
  a: z.string().min(1),
  f: z.string().min(1),
  p: z.record(z.string(), z.unknown()).nullish(),
});

export function writeCode({ appId, formId, prefill }: FormCode): string {
  return JSON.stringify({ a: appId, f: formId, p: prefill });
}

/** Reads the JSON payload, or a URL with the same parameters. Anything else is unreadable. */
export function readCode(scanned: string): FormCode | undefined {
  if (byteLength(scanned) > limits.codeBytes) return undefined;
  try {
    const { a, f, p } = payloadSchema.parse(payloadIn(cleanText(scanned).trim()));
    return { appId: a, formId: f, prefill: p ?? {} };
  } catch {
    return undefined;
  }
}

/** What a scan gives one field: its key from one of our codes, or the text of any other code. */
export function answerInCode(scanned: string, key: string): string {
  const code = readCode(scanned);
  return String(scalarSchema.safeParse(code ? code.prefill[key] : scanned).data ?? '').trim();
}

function payloadIn(text: string): unknown {
  if (text.startsWith('{')) return JSON.parse(text);
  const query = new URL(text).searchParams;
  return { a: query.get('a'), f: query.get('f'), p: JSON.parse(query.get('p') || '{}') };
}
