import { Cron } from 'croner';

export function nextDue(cron: string, timezone: string, after: Date): Date | null {
  return new Cron(cron, { timezone }).nextRun(after);
}

export function previousDue(cron: string, timezone: string, before: Date): Date | undefined {
  return new Cron(cron, { timezone }).previousRuns(1, before)[0];
}

export function isCron(cron: string): boolean {
  try {
    // With a colon in it, croner would read the text as a single date.
    return !cron.includes(':') && nextDue(cron, 'UTC', new Date()) !== null;
  } catch {
    return false;
  }
}
