import { millisecondsInDay } from 'date-fns/constants';

import { assessmentTable } from '@/database/assessmentTable';
import type { Storage } from '@/database/storage';
import { studentTable } from '@/database/studentTable';
import { getSchoolYearStart } from '@/domain/dates';
import { GRADES, type Assessment, type Student } from '@/domain/types';

import { createEdgeCaseData } from './edgeCaseData';
import { createReadingHistory, createStudent } from './generator';
import { createRandom, type Random } from './random';

export interface DataSet {
  students: Student[];
  assessments: Assessment[];
  /** Otherwise the last backup predates only the latest few records. */
  hasNoBackup?: boolean;
}

/** Invented names. */
const CLASS_NAMES = [
  'Mia Tran',
  'Noah Bell',
  'Zoe Kim',
  'Amir Haddad',
  'Eli Wu',
  'José Rivera',
  'Lily Chen',
  'Ava Brooks',
  'Caleb Ortiz',
  'Dara Singh',
  'Emma Novak',
  'Finn Walsh',
  'Grace Okafor',
  'Hugo Silva',
  'Isla Reed',
  'Jamal Price',
  'Kai Nakamura',
  'Luna Flores',
  'Mateo Cruz',
  'Nora Patel',
  'Owen Hart',
  'Priya Rao',
  'Quinn Foster',
  'Ruby Lane',
  'Sam Diaz',
  'Theo Marsh',
];

/** A grade 2 class from September until `now`, or last year's class early in a school year. */
function createSampleClass(random: Random, now: Date): DataSet {
  const startTime =
    getSchoolYearStart(new Date(now.getTime() - 90 * millisecondsInDay)).getTime() +
    35 * millisecondsInDay;
  const yearEndTime = Math.min(now.getTime(), startTime + 270 * millisecondsInDay);
  const groupNames = ['Owls', 'Foxes', 'Otters'];
  const createdAt = new Date(startTime - 7 * millisecondsInDay).toISOString();
  const students = CLASS_NAMES.map((name, index) =>
    createStudent(random, { name, groupName: groupNames[index % 3] }, createdAt),
  );
  const assessments = students.flatMap((student, index) => {
    if (student.name === 'Amir Haddad') return [];
    const endTime = yearEndTime - (index % 8 === 1 ? 30 + index : index % 13) * millisecondsInDay;
    return createReadingHistory(
      random,
      student,
      { startTime, endTime },
      Math.round((endTime - startTime) / (17 * millisecondsInDay)) + 1,
    );
  });
  return { students, assessments };
}

/** The first student has 1 in 40 of the records. Nobody is archived, the worst case for lists. */
function createBenchmarkData(random: Random, now: Date, yearCount: number): DataSet {
  const recordCount = 2000 * yearCount;
  const startTime = now.getTime() - yearCount * 365 * millisecondsInDay;
  const students = Array.from({ length: 60 * yearCount }, (_, index) => {
    const name = `${random.pickItem(CLASS_NAMES).split(' ')[0]} ${random.pickItem(CLASS_NAMES).split(' ')[1]}`;
    const fields = {
      name: index === 0 ? 'Aaron Abbott' : name,
      grade: random.pickItem(GRADES),
      groupName: `Room ${1 + (index % 6)}`,
    };
    return createStudent(random, fields, new Date(startTime).toISOString());
  });
  const firstStudentCount = recordCount / 40;
  const countBefore = (index: number): number =>
    Math.floor((index * (recordCount - firstStudentCount)) / (students.length - 1));
  const assessments = students.flatMap((student, index) => {
    if (index === 0)
      return createReadingHistory(
        random,
        student,
        { startTime, endTime: now.getTime() },
        firstStudentCount,
      );
    const endTime =
      now.getTime() -
      (Math.floor(index / 60) * 365 + random.nextInteger(0, 35)) * millisecondsInDay;
    return createReadingHistory(
      random,
      student,
      { startTime: endTime - 330 * millisecondsInDay, endTime },
      countBefore(index) - countBefore(index - 1),
    );
  });
  return { students, assessments };
}

const DATA_SETS = {
  sample: createSampleClass,
  edgeCases: createEdgeCaseData,
  baseline: (random: Random, now: Date) => createBenchmarkData(random, now, 1),
  large: (random: Random, now: Date) => createBenchmarkData(random, now, 10),
};

export type DataSetName = keyof typeof DATA_SETS;

export function isDataSetName(name: string | null): name is DataSetName {
  return name !== null && Object.hasOwn(DATA_SETS, name);
}

export function createDataSet(name: DataSetName, seed: number, now: Date): DataSet {
  return DATA_SETS[name](createRandom(seed), now);
}

export async function insertDataSet(
  { database, repository }: Storage,
  dataSet: DataSet,
): Promise<void> {
  // Rows are inserted in the order of their dates, as they are in real use.
  const assessments = [...dataSet.assessments].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  await database.runTransaction(async (connection) => {
    await studentTable.upsertRows(connection, dataSet.students);
    await assessmentTable.upsertRows(connection, assessments);
  });
  await repository.updateSettings({
    lastUsedGrade: '2',
    lastBackupAt: dataSet.hasNoBackup ? null : (assessments.at(-5)?.createdAt ?? null),
  });
}
