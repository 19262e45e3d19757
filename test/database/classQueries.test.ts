import {
  listDatesPendingBackup,
  listLatestAssessments,
  listRecentPassages,
} from '@/database/classQueries';
import { listAssessmentsForExport } from '@/database/exportQueries';

import { createDataSet, insertDataSet } from '../../dev/data/dataSets';
import { getDaysAgo, ignoreProgress, NOW, setClock } from '../support/builders';
import { insertData, listAllAssessments, openSqliteStorage } from '../support/storage';

beforeEach(() => setClock(NOW));

it('lists a recent passage once, with its full length and its last time limit', async () => {
  const { database, repository } = await openSqliteStorage({
    students: [{}],
    assessments: [{ totalWords: 200 }],
  });
  setClock(getDaysAgo(-1));
  await insertData(repository, {
    assessments: [{ totalWords: 60, passageWordCount: 200, timeLimitMs: 60_000 }],
  });

  expect(await listRecentPassages(database)).toEqual([
    { passageTitle: 'The Lost Kite', textLevel: 'J', wordCount: 200, timeLimitMs: 60_000 },
  ]);
});

it('lists the latest records of only the requested students', async () => {
  const assessments = ['mia', 'noah', 'zoe'].flatMap((studentId) =>
    [1, 2, 3].map((days) => ({
      id: `${studentId}${days}`,
      studentId,
      assessedAt: getDaysAgo(days),
    })),
  );
  const { database } = await openSqliteStorage({
    students: [{}, { id: 'noah' }, { id: 'zoe' }],
    assessments,
  });

  const records = await listLatestAssessments(database, ['mia', 'noah'], 2);

  expect(records.map((record) => record.id)).toEqual(['noah1', 'mia1', 'noah2', 'mia2']);
});

it.each([
  ['no backup', null, 1],
  ['an earlier backup', getDaysAgo(2), 1],
  ['a later backup', NOW.toISOString(), 0],
  ['a backup dated in the future', getDaysAgo(-400), 1],
])(
  'counts the records pending backup after %s',
  async (_description, lastBackupAt, expectedCount) => {
    const { database } = await openSqliteStorage({ students: [{}], assessments: [{}] });

    expect(await listDatesPendingBackup(database, lastBackupAt)).toHaveLength(expectedCount);
  },
);

it('exports the same 2,000 records in batches as one query lists', async () => {
  const storage = await openSqliteStorage();
  await insertDataSet(storage, createDataSet('baseline', 1, NOW));

  const records = await listAssessmentsForExport(storage.database, 'allTime', '', ignoreProgress);

  expect(records).toHaveLength(2000);
  expect(records).toEqual(await listAllAssessments(storage));
});
