import type { Db, Dialect } from './dialects';
import type { Tables } from './tables/current';

export type Tx = { db: Db; dialect: Dialect; tables: Tables };
export type Work<T> = (tx: Tx) => Promise<T>;

export type Database = {
  /** Sees one consistent state. */
  read<T>(work: Work<T>): Promise<T>;
  /** All or nothing, and on disk before it resolves. */
  write<T>(work: Work<T>): Promise<T>;
  close(): Promise<void>;
};
