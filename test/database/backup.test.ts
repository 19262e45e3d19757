import fc from 'fast-check';

import { previewRestore, restoreBackup } from '@/database/backupStorage';
import { parseBackup } from '@/domain/backupFile';
import { GRADES } from '@/domain/types';

import { createBackupFile, readBackupFile, restoreBackupFile } from '../support/backups';
import { getDaysAgo, ignoreProgress, NOW, setClock } from '../support/builders';
import { dumpTables, insertData, listAllAssessments, openSqliteStorage } from '../support/storage';

const ONE_RECORD = { students: [{}], assessments: [{ id: 'record' }] };

const encodeText = (text: string) => new TextEncoder().encode(text);

beforeEach(() => setClock(NOW));

it('reproduces any students and assessments in an empty database', async () => {
  const createTextArbitrary = (maxLength: number) =>
    fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 1 }),
        fc.constantFrom('"', '\\', '\n', ' ', '\0', '\ud83d'),
      ),
      maxLength: maxLength / 2,
    });
  const timestampArbitrary = fc
    .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const recordArbitrary = fc.record({
    studentGrade: fc.constantFrom(...GRADES),
    assessedAt: timestampArbitrary,
    passageTitle: fc.option(createTextArbitrary(100)),
    textLevel: fc.option(createTextArbitrary(20)),
    totalWords: fc.integer({ min: 50, max: 4999 }),
    passageWordCount: fc.constantFrom(null, 5000),
    errors: fc.integer({ min: 0, max: 50 }),
    selfCorrections: fc.integer({ min: 0, max: 9999 }),
    durationMs: fc.option(fc.integer({ min: 1000, max: 3_600_000 })),
    timeLimitMs: fc.constantFrom(null, 60_000),
    isNormEligible: fc.boolean(),
    notes: createTextArbitrary(1000),
  });
  const studentArbitrary = fc.record({
    name: createTextArbitrary(58).map((text) => `A${text}`),
    grade: fc.constantFrom(...GRADES),
    groupName: fc.option(createTextArbitrary(30)),
    notes: createTextArbitrary(500),
    archivedAt: fc.option(timestampArbitrary),
    records: fc.array(recordArbitrary, { maxLength: 4 }),
    deviceClock: timestampArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(studentArbitrary, { maxLength: 4 }), async (students) => {
      const [source, target] = [await openSqliteStorage(), await openSqliteStorage()];
      for (const [index, { records, deviceClock, ...student }] of students.entries()) {
        setClock(deviceClock);
        const id = `student-${index}`;
        await insertData(source.repository, {
          students: [{ ...student, id }],
          assessments: records.map((record) => ({ ...record, studentId: id })),
        });
      }

      await restoreBackupFile(target, await createBackupFile(source));

      expect(await dumpTables(target)).toEqual({
        ...(await dumpTables(source)),
        settings: expect.anything(),
      });
    }),
    { numRuns: 40 },
  );
});

it('leaves device state out of the file', async () => {
  const source = await openSqliteStorage();
  await source.repository.updateSettings({ lastBackupAt: NOW.toISOString() });

  expect(new TextDecoder().decode(await createBackupFile(source))).not.toContain('lastBackupAt');
});

describe('merge', () => {
  it.each([
    ['newer', -1, 9],
    ['equally recent', 0, 3],
    ['older', 1, 3],
  ])(
    'a %s backup record (%d days ago) leaves %d errors',
    async (_description, dayCount, expectedErrors) => {
      const target = await openSqliteStorage(ONE_RECORD);
      setClock(getDaysAgo(dayCount));
      const source = await openSqliteStorage({
        students: [{}],
        assessments: [{ id: 'record', errors: 9 }],
      });

      await restoreBackupFile(target, await createBackupFile(source));

      expect(await listAllAssessments(target)).toMatchObject([{ errors: expectedErrors }]);
    },
  );

  it('keeps the local records of a student whom it updates', async () => {
    const target = await openSqliteStorage(ONE_RECORD);
    setClock(getDaysAgo(-1));

    await restoreBackupFile(
      target,
      await createBackupFile(await openSqliteStorage({ students: [{ name: 'Mia Tran' }] })),
    );

    expect(await listAllAssessments(target)).toMatchObject([
      { id: 'record', studentName: 'Mia Tran' },
    ]);
  });

  it('skips a student who has no target', async () => {
    const backup = await readBackupFile(
      await createBackupFile(
        await openSqliteStorage({ ...ONE_RECORD, students: [{}, { id: 'noah' }] }),
      ),
    );
    const target = await openSqliteStorage();

    await restoreBackup(target.database, backup, new Map([['noah', 'noah']]), ignoreProgress);

    expect(await dumpTables(target)).toMatchObject({ students: [{ id: 'noah' }], assessments: [] });
  });

  it.each([
    ['an empty database', {}, 'dark'],
    ['a database with students', { students: [{ id: 'noah', name: 'Noah' }] }, 'system'],
  ])('restoring preferences into %s', async (_description, data, expectedTheme) => {
    const source = await openSqliteStorage(ONE_RECORD);
    await source.repository.updateSettings({ theme: 'dark' });

    const { settings } = await restoreBackupFile(
      await openSqliteStorage(data),
      await createBackupFile(source),
    );

    expect(settings.theme).toBe(expectedTheme);
  });

  describe('of the same child from another device', () => {
    async function createDevices(localGrade: '2' | '3' = '2') {
      const target = await openSqliteStorage({
        students: [{ id: 'local-mia', name: 'mia t', grade: localGrade }],
      });
      return { target, file: await createBackupFile(await openSqliteStorage(ONE_RECORD)) };
    }

    it.each([
      ['2', ['local-mia']],
      ['3', []],
    ] as const)(
      'a local namesake in grade %s gives the candidates %j',
      async (localGrade, expectedIds) => {
        const { target, file } = await createDevices(localGrade);

        const [item] = await previewRestore(target.database, await readBackupFile(file));

        expect(item?.matchCandidates.map(({ id }) => id)).toEqual(expectedIds);
      },
    );

    it('adds the records to the local student', async () => {
      const { target, file } = await createDevices();

      await restoreBackupFile(target, file, { mia: 'local-mia' });

      expect(await dumpTables(target)).toMatchObject({
        students: [{ id: 'local-mia' }],
        assessments: [{ student_id: 'local-mia' }],
      });
    });

    it.each(['local-mia', 'mia'])(
      'changes nothing on a second restore after the answer %s',
      async (answer) => {
        const { target, file } = await createDevices();
        await restoreBackupFile(target, file, { mia: answer });
        const expectedTables = await dumpTables(target);

        await restoreBackupFile(target, file);

        expect(await dumpTables(target)).toEqual(expectedTables);
      },
    );
  });
});

describe('parseBackup', () => {
  async function parseEditedFile(edit: (text: string) => string) {
    const text = new TextDecoder().decode(
      await createBackupFile(await openSqliteStorage(ONE_RECORD)),
    );
    return parseBackup(encodeText(edit(text)), ignoreProgress);
  }

  it('rescores each record', async () => {
    const { backup } = await parseEditedFile((text) => text.replace('"errors":3', '"errors":20'));

    expect(backup?.assessments).toMatchObject([{ accuracy: 80, level: 'frustrational' }]);
  });

  it.each<[string, (text: string) => string, string]>([
    ['a truncated file', (text) => text.slice(0, -40), 'incomplete'],
    ['an empty file', () => '', 'incomplete'],
    ["another app's JSON", () => '{"students":[]}', "isn't a ReadTally backup"],
    ['a CSV file', () => 'Student,Grade', "isn't a ReadTally backup"],
    ['a newer version', (text) => text.replace('"version":1', '"version":2'), 'newer version'],
    [
      'a record without its student',
      (text) => text.replace('"studentId":"mia"', '"studentId":"x"'),
      "assessment 1 belongs to a student who isn't in the file",
    ],
    [
      'an invalid count',
      (text) => text.replace('"errors":3', '"errors":101'),
      'assessment 1 has a missing or invalid “errors”',
    ],
    [
      'a repeated id',
      (text) => text.replace(/"students":\[(.*?)\]/, '"students":[$1,$1]'),
      'two students have the same id',
    ],
  ])('names the cause for %s', async (_description, edit, expectedText) => {
    expect((await parseEditedFile(edit)).errorMessage).toContain(expectedText);
  });

  it('returns a message for arbitrary text', async () => {
    const backupLikeArbitrary = fc
      .jsonValue()
      .map((value) => JSON.stringify({ format: 'readtally-backup', version: 1, students: value }));
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: 'binary' }), fc.json(), backupLikeArbitrary),
        async (text) => {
          expect((await parseBackup(encodeText(text), ignoreProgress)).errorMessage).toEqual(
            expect.any(String),
          );
        },
      ),
    );
  });
});
