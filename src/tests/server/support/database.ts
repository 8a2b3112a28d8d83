import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openDatabase } from '@/server/db/open';

async function runOn(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a new one on the PostgreSQL at TEST_DATABASE_URL, or else SQLite in memory. */
export async function openEmptyDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openDatabase({ file: ':memory:' });
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  const database = await openDatabase({ url: url.href });
  return { ...database, close: () => database.close().then(() => runOn(serverUrl, `DROP DATABASE ${name}`)) };
}
