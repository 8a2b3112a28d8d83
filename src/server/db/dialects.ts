import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import * as pg from 'drizzle-orm/pg-core';
import * as sqlite from 'drizzle-orm/sqlite-core';

export type Dialect = 'sqlite' | 'postgresql';
export type Db = NodePgDatabase;

const postgresql = {
  table: pg.pgTable,
  text: () => pg.text(),
  integer: () => pg.integer(),
  boolean: () => pg.boolean(),
  json: () => pg.json(),
  index: pg.index,
  primaryKey: pg.primaryKey,
};

export type Columns = typeof postgresql;

// Tables and queries are written once, with PostgreSQL's types. This cast hides dialect mistakes from
// the compiler, so the API tests run on both databases.
export const typedAsPostgres = <T extends Db | Columns>(sqliteTwin: unknown) => sqliteTwin as T;

const sqliteColumns = typedAsPostgres<Columns>({
  table: sqlite.sqliteTable,
  text: () => sqlite.text(),
  integer: () => sqlite.integer(),
  boolean: () => sqlite.integer({ mode: 'boolean' }),
  json: () => sqlite.text({ mode: 'json' }),
  index: sqlite.index,
  primaryKey: sqlite.primaryKey,
});

export const forEachDialect = <T>(define: (columns: Columns, dialect: Dialect) => T): Record<Dialect, T> => ({
  sqlite: define(sqliteColumns, 'sqlite'),
  postgresql: define(postgresql, 'postgresql'),
});
