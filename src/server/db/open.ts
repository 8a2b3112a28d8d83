import { inPackage } from '../packageRoot';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Opens PostgreSQL by its URL or SQLite by its file, and brings the tables up to date. */
export const openDatabase = async (where: { url: string } | { file: string }): Promise<Database> =>
  'url' in where
    ? openPostgres(where.url, inPackage('migrations/postgresql'))
    : openSqlite(where.file, inPackage('migrations/sqlite'));
