import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/database/database';

export interface NodeConnection extends SqlConnection {
  driver: Database;
}

/** Opens real SQLite in Node, in memory unless `filePath` is given. */
export function openNodeConnection(filePath?: string): NodeConnection {
  const driver = new Database(filePath);
  // This build enables foreign keys by default, and the one on iOS does not.
  driver.exec('PRAGMA foreign_keys = OFF');
  return {
    driver,
    execAsync: async (source) => driver.exec(source),
    runAsync: async (source, params) => driver.run(source, params),
    getAllAsync: async <Row>(source: string, params: Parameters<SqlConnection['runAsync']>[1]) =>
      driver.all(source, params) as Row[],
  };
}
