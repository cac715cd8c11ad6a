import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Sqlite {
  open(name: string): Promise<SqlConnection>;
  remove(name: string): Promise<void>;
}

export const sqlite: Sqlite = { open: openDatabaseAsync, remove: deleteDatabaseAsync };
