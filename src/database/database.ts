export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Serializes every task on one connection. expo-sqlite's own transaction helpers are not used:
 * one lets unrelated statements into the transaction, the other runs with foreign keys off.
 */
export interface Database {
  runTask<Result>(task: DatabaseTask<Result>): Promise<Result>;
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function runTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  function runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return runTask(async () => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await task(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  return { runTask, runTransaction };
}
