import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createStorage, type Storage } from '@/database/storage';

import { openNodeConnection } from '../../dev/scripts/nodeConnection';
import { restoreBackupFile } from '../support/backups';
import { listAllAssessments, openSqliteStorage } from '../support/storage';

// These files are what version 1 of each format stored. Every later release must open them whole.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');
const TIMESTAMPS = { createdAt: '2027-01-08T15:00:00.000Z', updatedAt: '2027-01-08T15:00:00.000Z' };

const EXPECTED_CONTENT = {
  students: [
    {
      id: 'student-1',
      name: 'Nguyễn Hương',
      grade: '2',
      groupName: 'Owls',
      notes: 'Wears glasses.',
      archivedAt: null,
      ...TIMESTAMPS,
    },
    {
      id: 'student-2',
      name: 'Sam Diaz',
      grade: 'K',
      groupName: null,
      notes: '',
      archivedAt: '2026-12-18T20:00:00.000Z',
      ...TIMESTAMPS,
    },
  ],
  assessments: [
    {
      id: 'assessment-1',
      studentId: 'student-1',
      studentGrade: '2',
      mode: 'live',
      assessedAt: '2027-01-08T14:30:00.000Z',
      passageTitle: 'The Old Map',
      textLevel: 'M',
      totalWords: 60,
      passageWordCount: 200,
      errors: 9,
      selfCorrections: 2,
      durationMs: 60_000,
      timeLimitMs: 60_000,
      isNormEligible: true,
      accuracy: 85,
      level: 'frustrational',
      notes: 'Line 1\nLine 2 🦊',
      ...TIMESTAMPS,
    },
    {
      id: 'assessment-2',
      studentId: 'student-2',
      studentGrade: 'K',
      mode: 'manual',
      assessedAt: '2026-10-01T14:30:00.000Z',
      passageTitle: null,
      textLevel: null,
      totalWords: 119,
      passageWordCount: null,
      errors: 6,
      selfCorrections: 0,
      durationMs: null,
      timeLimitMs: null,
      isNormEligible: false,
      accuracy: 95,
      level: 'independent',
      notes: '',
      ...TIMESTAMPS,
    },
  ],
  settings: {
    theme: 'dark',
    hapticsOn: false,
    primarySpeed: 'wps',
    isLiveScoreVisible: false,
    studentSort: 'lastName',
  },
};

async function readContent(storage: Storage) {
  const { repository } = storage;
  return {
    students: await repository.listStudents(),
    assessments: await listAllAssessments(storage),
    settings: await repository.getSettings(),
  };
}

describe('database version 1', () => {
  let directory: string;
  let storage: Storage;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'readtally-'));
    const filePath = path.join(directory, 'readtally.db');
    copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.db'), filePath);
    storage = await createStorage(openNodeConnection(filePath));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  it('opens with all of its records and settings', async () => {
    expect(await readContent(storage)).toMatchObject(EXPECTED_CONTENT);
  });

  it('opens with its draft', async () => {
    expect(await storage.repository.getDraft()).toMatchObject({
      session: { status: 'paused', elapsedMs: 42_700, marks: [{ type: 'error', atMs: 1500 }] },
    });
  });
});

it('restores all of backup file version 1', async () => {
  const storage = await openSqliteStorage();

  await restoreBackupFile(
    storage,
    new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.json'))),
  );

  expect(await readContent(storage)).toMatchObject(EXPECTED_CONTENT);
});
