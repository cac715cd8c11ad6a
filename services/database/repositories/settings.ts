import type { DashboardData } from '@waypost/domain/dashboards';
import type { Day } from '@waypost/domain/days';
import type { Crew } from '@waypost/domain/people';
import type { Sql } from '../sql';

/** What this phone remembers for itself. None of it syncs. */
interface Settings {
  cursor: string | null;
  /** When a pull last reached the end. Null while history is still arriving. */
  pulledAt: string | null;
  clockOffsetMs: number;
  tidiedAt: number;
  pushToken: string;
  diagnosticsConsent: boolean;
  crew: Crew;
  [dashboard: `dashboard ${string}`]: DashboardData & { from?: Day };
}

export function settingRepository(sql: Sql) {
  return {
    async get<Key extends keyof Settings>(key: Key): Promise<Settings[Key] | undefined> {
      const [value] = await sql.records<Settings[Key]>(
        'SELECT data FROM settings WHERE key = ?',
        key,
      );
      return value;
    },

    set: <Key extends keyof Settings>(key: Key, value: Settings[Key]) =>
      sql.change('settings', 'REPLACE INTO settings VALUES (?, ?)', key, JSON.stringify(value)),

    async databaseBytes(): Promise<number> {
      const [size] = await sql.rows<{ bytes: number }>(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      );
      return size?.bytes ?? 0;
    },
  };
}
