import { mistakesIn, refusalNaming } from '@waypost/domain/refusals';
import { z } from 'zod';

function address(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/waypost'),
  PUBLIC_URL: address(/^https?$/, 'https://waypost.example.com').overwrite((url) =>
    url.replace(/\/+$/, ''),
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().default('loopback'),
  MEDIA_DIR: z.string().optional(),
  S3_URL: address(/^https?$/, 'https://s3.example.com/my-bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  ASSISTANT_BASE_URL: address(/^https?$/, 'https://models.example.com/v1').optional(),
  ASSISTANT_MODEL: z.string().default(''),
  ASSISTANT_API_KEY: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

const NEEDED_WITH = [
  ['S3_ACCESS_KEY_ID', 'S3_URL'],
  ['S3_SECRET_ACCESS_KEY', 'S3_URL'],
  ['ASSISTANT_MODEL', 'ASSISTANT_BASE_URL'],
] as const;

/** Names every missing or bad setting at once, and never repeats a value, which may be secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);

  const mistakes = parsed.error ? mistakesIn(parsed.error) : [];
  if (!given.MEDIA_DIR === !given.S3_URL) {
    mistakes.push({ place: 'MEDIA_DIR', message: 'set either this folder or S3_URL' });
  }
  for (const [name, other] of NEEDED_WITH) {
    if (given[other] && !given[name]) {
      mistakes.push({ place: name, message: `is needed with ${other}` });
    }
  }
  if (parsed.data && mistakes.length === 0) return parsed.data;
  throw refusalNaming('invalid_request', mistakes);
}
