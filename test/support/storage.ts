import type { Repository } from '@/database/repository';
import { createStorage, type Storage } from '@/database/storage';
import type { AssessmentInput, StudentInput } from '@/domain/types';

import { openNodeConnection } from '../../dev/scripts/nodeConnection';
import { createAssessmentInput, createStudentInput } from './builders';
import { createFakeRepository } from './fakeRepository';

export interface StoredData {
  students?: Partial<StudentInput>[];
  assessments?: Partial<AssessmentInput>[];
}

export async function insertData(
  repository: Repository,
  { students = [], assessments = [] }: StoredData,
) {
  for (const fields of students) await repository.saveStudent(createStudentInput(fields));
  for (const fields of assessments) await repository.saveAssessment(createAssessmentInput(fields));
}

export async function openSqliteStorage(data: StoredData = {}): Promise<Storage> {
  const storage = await createStorage(openNodeConnection());
  await insertData(storage.repository, data);
  return storage;
}

/** Returns every row of every table, for comparing the database before and after an operation. */
export function dumpTables({ database }: Storage) {
  return database.runTask(async (connection) => ({
    students: await connection.getAllAsync('SELECT * FROM students ORDER BY id', []),
    assessments: await connection.getAllAsync('SELECT * FROM assessments ORDER BY id', []),
    settings: await connection.getAllAsync('SELECT * FROM settings ORDER BY key', []),
  }));
}

export function listAllAssessments({ repository }: Pick<Storage, 'repository'>) {
  return repository.listAssessments({ range: 'allTime' }, '');
}

/** The contract suites run against each of these. */
export const REPOSITORY_IMPLEMENTATIONS: [string, () => Promise<Repository>][] = [
  ['SQLite', async () => (await openSqliteStorage()).repository],
  ['in-memory fake', async () => createFakeRepository()],
];
