import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import type { Database, Tx } from './database';
import { typedAsPostgres, type Db } from './dialects';
import { currentTables } from './tables/current';

export function openSqlite(file: string, migrationsFolder: string): Database {
  const client = new Sqlite(file);
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'])
    client.pragma(pragma);
  const db = drizzle(client, { casing: 'snake_case' });
  migrate(db, { migrationsFolder });

  const tx: Tx = { db: typedAsPostgres<Db>(db), dialect: 'sqlite', tables: currentTables.sqlite };
  // Drizzle's own transactions cannot hold async work on this driver. Reads take the mutex too,
  // since on the one connection they would see a write that may yet roll back.
  const mutex = new Mutex();
  return {
    read: (work) => mutex.runExclusive(() => work(tx)),
    write: (work) =>
      mutex.runExclusive(async () => {
        client.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(tx);
          client.exec('COMMIT');
          return result;
        } finally {
          if (client.inTransaction) client.exec('ROLLBACK');
        }
      }),
    close: () => mutex.runExclusive(() => void client.close()),
  };
}
