import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { AssessmentInput, StudentInput } from '@/domain/types';

import type { DataSet } from './dataSets';
import { createAssessment, createReadingHistory, createStudent } from './generator';
import type { Random } from './random';

export const LONGEST_NAME = 'Alexandria Wilhelmina Montgomery-Featherstonehaugh de la Paz';
const LONGEST_TITLE =
  'The Remarkable and Entirely True Adventures of the Very Small Hedgehog Who Wanted to See the Far Sea';
const LONGEST_NOTES = 'Read carefully and went back to fix the longer words without help. '
  .repeat(15)
  .slice(0, 1000);

/** Values at the limits, other scripts, and the records that are hardest to chart. */
export function createEdgeCaseData(random: Random, now: Date): DataSet {
  const dataSet: DataSet = { students: [], assessments: [], hasNoBackup: true };

  function addStudent(
    fields: Partial<StudentInput>,
    records: [ageMs: number, fields: Partial<AssessmentInput>][],
  ): void {
    const student = createStudent(
      random,
      fields,
      new Date(now.getTime() - 400 * millisecondsInDay).toISOString(),
    );
    dataSet.students.push(student);
    for (const [ageMs, recordFields] of records) {
      dataSet.assessments.push(
        createAssessment(
          random,
          student,
          new Date(now.getTime() - ageMs).toISOString(),
          recordFields,
        ),
      );
    }
  }

  const largestRecord = {
    passageTitle: LONGEST_TITLE,
    textLevel: 'Lexile 1010L to 1200',
    totalWords: 5000,
    errors: 1234,
    selfCorrections: 9999,
    durationMs: 3_600_000,
    isNormEligible: true,
    notes: LONGEST_NOTES,
  };
  addStudent(
    {
      name: LONGEST_NAME,
      grade: '5',
      groupName: 'Afternoon intervention group B',
      notes: LONGEST_NOTES.slice(0, 500),
    },
    [
      [millisecondsInHour / 4, largestRecord],
      [20 * millisecondsInDay, { ...largestRecord, textLevel: 'Lexile 830L to 1010L', errors: 0 }],
    ],
  );
  addStudent(
    { name: 'Nguyễn Thị Hương', grade: '3' },
    [1, 8, 15, 22].map((days) => [
      days * millisecondsInDay,
      { passageTitle: 'Cây Khế', textLevel: 'M' },
    ]),
  );
  addStudent(
    { name: 'ليلى عبد الرحمن', grade: '1' },
    [1, 2, 3].map((hours) => [
      hours * millisecondsInHour,
      { passageTitle: 'القطة الصغيرة', errors: hours * 3 },
    ]),
  );
  addStudent(
    { name: '王小明', grade: 'K' },
    [60, 35, 12].map((errors, index) => [
      (50 - index * 20) * millisecondsInDay,
      { errors, durationMs: null, mode: 'manual' },
    ]),
  );
  addStudent({ name: '<img src=x> =1+1 🦊', grade: 'Other' }, [
    [2 * millisecondsInDay, { passageTitle: '../"100%", etc', notes: '=SUM(A1)\nsecond line' }],
  ]);
  addStudent({ name: 'Sam Diaz', groupName: 'Owls' }, [
    [100 * millisecondsInDay, { textLevel: 'C', errors: 3, durationMs: 150_000 }],
    [40 * millisecondsInDay, { textLevel: 'J', errors: 8, durationMs: 70_000 }],
  ]);
  addStudent({ name: 'Sam Diaz', grade: '4', groupName: 'Foxes' }, []);
  addStudent({ name: 'Ruby Lane', archivedAt: now.toISOString() }, [[200 * millisecondsInDay, {}]]);

  for (const [name, recordCount, dayCount] of [
    ['Theo Marsh', 500, 1000],
    ['Owen Hart', 60, 150],
  ] as const) {
    const period = {
      startTime: now.getTime() - dayCount * millisecondsInDay,
      endTime: now.getTime() - 3 * millisecondsInDay,
    };
    const student = createStudent(random, { name }, new Date(period.startTime).toISOString());
    dataSet.students.push(student);
    dataSet.assessments.push(...createReadingHistory(random, student, period, recordCount));
  }
  return dataSet;
}
