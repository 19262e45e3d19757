import type { Backup } from './backupFile';
import { groupByKey } from './collections';
import { compareText, foldText } from './text';
import type { Assessment, Student } from './types';

export type AssessmentVersion = Pick<Assessment, 'id' | 'studentId' | 'updatedAt'>;

export interface LocalRecords {
  students: Student[];
  assessments: AssessmentVersion[];
}

/** What a restore would do for one student of the backup. */
export interface RestoreItem {
  student: Student;
  studentChange: 'add' | 'update' | 'none';
  addedAssessments: Assessment[];
  updatedAssessments: Assessment[];
  /** Local students with another id who may be the same child. */
  matchCandidates: Student[];
  /** The id of the candidate that an earlier restore joined this student with. */
  joinedStudentId: string | null;
}

/**
 * Maps the id of each backup student to restore to the id that receives the records: the same id,
 * or that of a local student who is the same child.
 */
export type RestoreTargets = ReadonlyMap<string, string>;

/** Compares by id. The newer `updatedAt` wins, and a tie keeps the local row. */
export function planRestore(backup: Backup, local: LocalRecords): RestoreItem[] {
  const localStudents = new Map(local.students.map((student) => [student.id, student]));
  const localAssessments = new Map(local.assessments.map((record) => [record.id, record]));
  const backupStudentIds = new Set(backup.students.map((student) => student.id));
  const backupAssessments = groupByKey(backup.assessments, (record) => record.studentId);
  // A local student who is also in the backup is known to be a different child.
  const localOnlyStudents = local.students.filter((student) => !backupStudentIds.has(student.id));
  const localOnlyByName = groupByKey(localOnlyStudents, (student) => foldText(student.name));

  function findMatches(
    student: Student,
    records: Assessment[],
  ): Pick<RestoreItem, 'matchCandidates' | 'joinedStudentId'> {
    if (localStudents.has(student.id)) return { matchCandidates: [], joinedStudentId: null };
    const ownerIds = new Set(records.map((record) => localAssessments.get(record.id)?.studentId));
    const owners = localOnlyStudents.filter((candidate) => ownerIds.has(candidate.id));
    const namesakes = localOnlyByName.get(foldText(student.name)) ?? [];
    const sameGradeNamesakes = namesakes.filter((candidate) => candidate.grade === student.grade);
    return {
      matchCandidates: [...new Set([...owners, ...sameGradeNamesakes])],
      joinedStudentId: namesakes.find((candidate) => ownerIds.has(candidate.id))?.id ?? null,
    };
  }

  function getStudentChange(student: Student): RestoreItem['studentChange'] {
    const localStudent = localStudents.get(student.id);
    if (!localStudent) return 'add';
    return student.updatedAt > localStudent.updatedAt ? 'update' : 'none';
  }

  return backup.students
    .map((student) => {
      const records = backupAssessments.get(student.id) ?? [];
      return {
        student,
        studentChange: getStudentChange(student),
        addedAssessments: records.filter((record) => !localAssessments.has(record.id)),
        updatedAssessments: records.filter((record) => {
          const localRecord = localAssessments.get(record.id);
          return localRecord !== undefined && record.updatedAt > localRecord.updatedAt;
        }),
        ...findMatches(student, records),
      };
    })
    .sort((first, second) => compareText(first.student.name, second.student.name));
}

/** Returns the target id, or null if the teacher must say whether it is the same child. */
export function getDefaultTargetId(item: RestoreItem): string | null {
  return item.matchCandidates.length === 0 ? item.student.id : item.joinedStudentId;
}

export function hasRestoreChanges(item: RestoreItem): boolean {
  const changesStudent = item.studentChange !== 'none' && item.joinedStudentId === null;
  return changesStudent || item.addedAssessments.length + item.updatedAssessments.length > 0;
}

export function getRestoreWrites(
  items: readonly RestoreItem[],
  targets: RestoreTargets,
): { students: Student[]; assessments: Assessment[] } {
  const students: Student[] = [];
  const assessments: Assessment[] = [];
  for (const item of items) {
    const studentId = targets.get(item.student.id);
    if (studentId === undefined) continue;
    if (studentId === item.student.id && item.studentChange !== 'none') students.push(item.student);
    for (const record of [...item.addedAssessments, ...item.updatedAssessments]) {
      assessments.push({ ...record, studentId });
    }
  }
  return { students, assessments };
}
