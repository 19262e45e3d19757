import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/database/database';
import { NewerSchemaError, SCHEMA_VERSION } from '@/database/migrations';
import { createStorage, type Storage } from '@/database/storage';

import { createDataSet, insertDataSet, isDataSetName } from '../data/dataSets';
import { previewControls, urlParameters } from './previewControls';

function injectFaults(connection: SqlConnection): SqlConnection {
  return {
    execAsync: (source) => connection.execAsync(source),
    async runAsync(source, params) {
      if (previewControls.fault === 'write') throw new Error('database or disk is full');
      return connection.runAsync(source, params);
    },
    async getAllAsync(source, params) {
      const readsRecords = /FROM (students|assessments)/.test(source);
      if (readsRecords && previewControls.fault === 'read') throw new Error('disk I/O error');
      if (readsRecords && previewControls.fault === 'slowRead') await new Promise(() => undefined);
      return connection.getAllAsync(source, params);
    },
  };
}

/** `?data=` selects a generated data set, which has its own database and is inserted once. */
export async function openPreviewStorage(): Promise<Storage> {
  if (previewControls.fault === 'open') throw new Error('file is not a database');
  if (previewControls.fault === 'newerSchema') throw new NewerSchemaError(SCHEMA_VERSION + 1);

  const dataSetName = urlParameters.get('data');
  const seed = Number(urlParameters.get('seed') ?? 1);
  const hasDataSet = isDataSetName(dataSetName);
  const connection = await openDatabaseAsync(
    hasDataSet ? `${dataSetName}-${seed}.db` : 'readtally.db',
  );
  const isNewDatabase = (await connection.getAllAsync('PRAGMA table_info(students)')).length === 0;
  if (hasDataSet && isNewDatabase) {
    await insertDataSet(
      await createStorage(connection),
      createDataSet(dataSetName, seed, new Date()),
    );
  }
  return createStorage(injectFaults(connection));
}
