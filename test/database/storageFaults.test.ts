import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SqlConnection } from '@/database/database';
import { NewerSchemaError } from '@/database/migrations';
import { createStorage, type Storage } from '@/database/storage';
import { saveStudentBatch } from '@/database/studentBatch';
import { createDraft } from '@/domain/draft';
import { getErrorMessage } from '@/domain/userFacingError';

import { openNodeConnection } from '../../dev/scripts/nodeConnection';
import { createBackupFile, restoreBackupFile } from '../support/backups';
import { createAssessmentInput, createStudentInput, getDaysAgo } from '../support/builders';
import { dumpTables, insertData, openSqliteStorage } from '../support/storage';

const DATA = {
  students: [{ name: 'Zebulon Quill' }],
  assessments: [{ notes: 'Zebulon read well' }],
};
const SETUP = {
  mode: 'live',
  studentId: 'mia',
  passageTitle: null,
  textLevel: null,
  wordCount: 9,
  timeLimitMs: null,
  isNormEligible: false,
} as const;

/** Opens storage with data, whose statement number `failingIndex` throws after `startCounting`. */
async function openFailingStorage(failingIndex: number) {
  const connection = openNodeConnection();
  let statementIndex = -Infinity;
  function countStatement(source: string) {
    // VACUUM follows the committed transaction of clearAll, and its failure is ignored.
    if (source !== 'VACUUM' && statementIndex++ === failingIndex)
      throw new Error('Injected failure');
    return source;
  }
  const failingConnection: SqlConnection = {
    execAsync: async (source) => connection.execAsync(countStatement(source)),
    runAsync: async (source, params) => connection.runAsync(countStatement(source), params),
    getAllAsync: async (source, params) => connection.getAllAsync(countStatement(source), params),
  };
  const storage = await createStorage(failingConnection);
  await insertData(storage.repository, DATA);
  await storage.repository.saveDraft(createDraft('draft-record', SETUP, '2'));
  return { storage, startCounting: () => (statementIndex = 0) };
}

const OPERATIONS: Record<string, (storage: Storage) => Promise<unknown>> = {
  save: ({ repository }) =>
    repository.saveAssessment(createAssessmentInput({ id: 'draft-record' })),
  regrade: ({ repository }) =>
    repository.saveStudent(createStudentInput({ grade: '3' }), getDaysAgo(9)),
  'student delete': ({ repository }) => repository.deleteStudent('mia'),
  import: ({ database }) =>
    saveStudentBatch(database, [
      createStudentInput({ id: 'noah' }),
      createStudentInput({ id: 'zoe' }),
    ]),
  promotion: ({ database }) =>
    saveStudentBatch(database, [createStudentInput({ grade: '3' })], { promotedSchoolYear: 2027 }),
  async restore(storage) {
    const source = await openSqliteStorage({
      students: [{ id: 'noah' }],
      assessments: [{ studentId: 'noah' }],
    });
    return restoreBackupFile(storage, await createBackupFile(source));
  },
  clear: ({ repository }) => repository.clearAll(),
};

it.each(Object.entries(OPERATIONS))(
  'a failure at any statement of %s leaves the data unchanged',
  async (_name, runOperation) => {
    let failingIndex = 0;
    for (; ; failingIndex += 1) {
      const { storage, startCounting } = await openFailingStorage(failingIndex);
      const expectedTables = await dumpTables(storage);
      startCounting();

      const error = await runOperation(storage).then(
        () => null,
        (reason) => reason,
      );

      if (error === null) break;
      expect([error.message, await dumpTables(storage)]).toEqual([
        'Injected failure',
        expectedTables,
      ]);
    }
    // BEGIN, at least two statements, and COMMIT.
    expect(failingIndex).toBeGreaterThanOrEqual(4);
  },
);

describe('a full disk', () => {
  async function importOnFullDisk() {
    const storage = await openSqliteStorage(DATA);
    await storage.database.runTask((connection) =>
      connection.execAsync('PRAGMA max_page_count = 1'),
    );
    const expectedTables = await dumpTables(storage);
    const inputs = Array.from({ length: 500 }, (_, index) =>
      createStudentInput({ id: `student-${index}` }),
    );
    const error = await saveStudentBatch(storage.database, inputs).catch((reason) => reason);
    return { storage, expectedTables, error };
  }

  it('leaves the data unchanged', async () => {
    const { storage, expectedTables } = await importOnFullDisk();

    expect(await dumpTables(storage)).toEqual(expectedTables);
  });

  it('is named in the message', async () => {
    const { error } = await importOnFullDisk();

    expect(getErrorMessage(error, 'Nobody was imported.')).toContain('out of storage');
  });
});

it('rejects a level that does not match the accuracy', async () => {
  const { database } = await openSqliteStorage(DATA);

  const update = database.runTask((connection) =>
    connection.execAsync("UPDATE assessments SET level = 'frustrational'"),
  );

  await expect(update).rejects.toThrow('CHECK constraint failed');
});

describe('database file', () => {
  let filePath: string;

  beforeEach(() => {
    filePath = path.join(mkdtempSync(path.join(tmpdir(), 'readtally-')), 'readtally.db');
  });
  afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

  it.each([
    ['clearAll', OPERATIONS.clear!],
    ['deleteStudent', OPERATIONS['student delete']!],
  ])('has no name in its bytes after %s', async (_name, runOperation) => {
    const storage = await createStorage(openNodeConnection(filePath));
    await insertData(storage.repository, DATA);

    await runOperation(storage);

    expect(readFileSync(filePath, 'latin1')).not.toMatch(/zebulon/i);
  });

  it('is refused and unchanged if its schema is newer', async () => {
    const connection = openNodeConnection(filePath);
    await connection.execAsync('PRAGMA user_version = 99');
    const expectedBytes = readFileSync(filePath);

    await expect(createStorage(connection)).rejects.toThrow(NewerSchemaError);

    expect(readFileSync(filePath)).toEqual(expectedBytes);
  });

  it('is refused and unchanged if it is not a database', async () => {
    const content = 'not a database '.repeat(100);
    writeFileSync(filePath, content);

    await expect((async () => createStorage(openNodeConnection(filePath)))()).rejects.toThrow(
      'not a database',
    );

    expect(readFileSync(filePath, 'utf8')).toBe(content);
  });
});
