import { createDatabase, type Database, type SqlConnection } from './database';
import { migrateDatabase } from './migrations';
import type { Repository } from './repository';
import { createSqliteRepository } from './sqliteRepository';

export interface Storage {
  repository: Repository;
  /** For the backup, roster and class queries, which are not part of the repository. */
  database: Database;
}

export async function createStorage(connection: SqlConnection): Promise<Storage> {
  // These pragmas apply to one connection, and foreign_keys has no effect inside a transaction.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  // A search scans every record. Pages of 16 KiB, which apply only to a new file, make that fewer
  // reads, and a cache of 32 MiB holds 20,000 records.
  await connection.execAsync('PRAGMA page_size = 16384; PRAGMA cache_size = -32768;');
  const database = createDatabase(connection);
  await migrateDatabase(database);
  return { database, repository: createSqliteRepository(database) };
}
