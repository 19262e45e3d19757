import {
  LAST_10_RECORD_COUNT,
  type AssessmentFilter,
  type Repository,
} from '@/database/repository';
import { getLastMonthStart } from '@/domain/dates';
import { getDraftStudentId, type Draft } from '@/domain/draft';
import {
  buildAssessment,
  buildStudent,
  type AssessmentSortKey,
  getNextTimestamps,
} from '@/domain/records';
import { sumAccuracy } from '@/domain/scoring';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { compareText, getSearchTerms, matchesSearchTerms } from '@/domain/text';
import type { Assessment, AssessmentInput, Student, Timestamps } from '@/domain/types';

function compareNewestFirst(first: AssessmentSortKey, second: AssessmentSortKey): number {
  for (const field of ['assessedAt', 'createdAt', 'id'] as const) {
    if (first[field] !== second[field]) return first[field] < second[field] ? 1 : -1;
  }
  return 0;
}

/** An in-memory `Repository`. The contract suite holds it to the behavior of the SQLite one. */
export function createFakeRepository(): Repository {
  const students = new Map<string, Student>();
  const assessments = new Map<string, Assessment>();
  let settings = DEFAULT_SETTINGS;
  let draft: Draft | null = null;

  function addStudentName(record: Assessment) {
    return { ...record, studentName: students.get(record.studentId)!.name };
  }

  function filterAssessments(
    { range, studentId, since = '', olderThan, limit = Infinity }: AssessmentFilter,
    query = '',
  ) {
    const rangeStart = range === 'lastMonth' ? getLastMonthStart(new Date()).toISOString() : '';
    return [...assessments.values()]
      .map(addStudentName)
      .filter((record) => studentId === undefined || record.studentId === studentId)
      .filter((record) => record.assessedAt >= since && record.assessedAt >= rangeStart)
      .filter((record) => olderThan === undefined || compareNewestFirst(record, olderThan) > 0)
      .filter((record) =>
        matchesSearchTerms(
          `${record.studentName} ${record.passageTitle ?? ''} ${record.notes}`,
          getSearchTerms(query),
        ),
      )
      .sort(compareNewestFirst)
      .slice(0, Math.min(limit, range === 'last10' ? LAST_10_RECORD_COUNT : Infinity));
  }

  function writeAssessment(
    input: AssessmentInput,
    timestamps: Timestamps = getNextTimestamps(assessments.get(input.id) ?? null),
  ) {
    if (!students.has(input.studentId)) throw new Error(`Student not found: id=${input.studentId}`);
    const assessment = buildAssessment(input, timestamps);
    assessments.set(assessment.id, assessment);
    return assessment;
  }

  function summarizeStudent(student: Student) {
    const [latest] = filterAssessments({ range: 'allTime', studentId: student.id });
    if (!latest) return { ...student, latestAssessment: null };
    const { assessedAt, accuracy, level, textLevel, studentGrade } = latest;
    return {
      ...student,
      latestAssessment: { assessedAt, accuracy, level, textLevel, studentGrade },
    };
  }

  return {
    listStudents: async () =>
      [...students.values()]
        .sort((first, second) => compareText(first.name, second.name))
        .map(summarizeStudent),

    async saveStudent(input, regradeSince) {
      const student = buildStudent(input, getNextTimestamps(students.get(input.id) ?? null));
      students.set(student.id, student);
      if (regradeSince === undefined) return student;
      for (const record of filterAssessments({
        range: 'allTime',
        studentId: student.id,
        since: regradeSince,
      })) {
        if (record.studentGrade !== student.grade)
          writeAssessment({ ...record, studentGrade: student.grade });
      }
      return student;
    },

    async deleteStudent(studentId) {
      for (const record of filterAssessments({ range: 'allTime', studentId }))
        assessments.delete(record.id);
      students.delete(studentId);
      if (draft && getDraftStudentId(draft) === studentId) draft = null;
    },

    listAssessments: async (filter, query) => filterAssessments(filter, query),
    sumAssessments: async (filter, query) => sumAccuracy(filterAssessments(filter, query)),

    async getAssessment(assessmentId) {
      const record = assessments.get(assessmentId);
      return record ? addStudentName(record) : null;
    },

    async saveAssessment(input) {
      const assessment = writeAssessment(input);
      if (draft?.assessmentId === input.id) draft = null;
      return assessment;
    },

    async updateAssessment(input) {
      if (!assessments.has(input.id)) throw new Error(`Assessment not found: id=${input.id}`);
      return writeAssessment(input);
    },

    async deleteAssessment(assessmentId) {
      assessments.delete(assessmentId);
    },

    async reinsertAssessment(assessment) {
      writeAssessment(assessment, assessment);
    },

    getSettings: async () => settings,

    async updateSettings(changes) {
      settings = { ...settings, ...changes };
    },

    getDraft: async () => draft,

    async saveDraft(nextDraft) {
      if (!assessments.has(nextDraft.assessmentId) && students.has(getDraftStudentId(nextDraft)))
        draft = nextDraft;
    },

    async deleteDraft() {
      draft = null;
    },

    async clearAll() {
      students.clear();
      assessments.clear();
      settings = DEFAULT_SETTINGS;
      draft = null;
    },
  };
}
