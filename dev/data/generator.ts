import { millisecondsInDay } from 'date-fns/constants';

import { buildAssessment, buildStudent, getWordCountFields } from '@/domain/records';
import type { Assessment, AssessmentInput, Student, StudentInput } from '@/domain/types';

import type { Random } from './random';

/** Invented passages, from easiest to hardest: title, text level and word count. */
const PASSAGES = [
  ['My Red Hat', 'D', 64],
  ['At the Farm', 'E', 78],
  ['The Wet Dog', 'F', 92],
  ['Lunch Box', 'G', 105],
  ['Big Storm', 'H', 118],
  ['Pond Life', 'I', 142],
  ['The Lost Kite', 'J', 100],
  ['Night Train', 'K', 168],
  ['Busy Bees', 'L', 185],
  ['The Old Map', 'M', 200],
  ['Desert Homes', 'N', 214],
  ['Moon Trip', 'O', 230],
] as const;

const NOTES = [
  'Read with good expression. Paused at commas.',
  'Skipped word endings (-ed, -s). Practice next week.',
  'Reread to fix mistakes without prompting.',
  'Stuck on vowel teams: ea, oa.',
  'Tired today, read right after recess.',
  'Retold the story in order with details.',
];

export function createStudent(
  random: Random,
  fields: Partial<StudentInput>,
  createdAt: string,
): Student {
  const input: StudentInput = {
    id: random.nextId(),
    name: 'Student',
    grade: '2',
    groupName: null,
    notes: '',
    archivedAt: null,
    ...fields,
  };
  return buildStudent(input, { createdAt, updatedAt: createdAt });
}

export function createAssessment(
  random: Random,
  student: Student,
  assessedAt: string,
  fields: Partial<AssessmentInput>,
): Assessment {
  const input: AssessmentInput = {
    id: random.nextId(),
    studentId: student.id,
    studentGrade: student.grade,
    mode: 'live',
    assessedAt,
    passageTitle: null,
    textLevel: null,
    totalWords: 100,
    errors: 3,
    selfCorrections: 1,
    durationMs: 60_000,
    passageWordCount: null,
    timeLimitMs: null,
    isNormEligible: false,
    notes: '',
    ...fields,
  };
  return buildAssessment(input, { createdAt: assessedAt, updatedAt: assessedAt });
}

/** Moves `time` back to the school hours of a weekday. */
function getSchoolTime(random: Random, time: number): string {
  const date = new Date(time);
  date.setHours(random.nextInteger(8, 14), random.nextInteger(0, 59), random.nextInteger(0, 59), 0);
  while (date.getTime() > time || date.getDay() % 6 === 0)
    date.setTime(date.getTime() - millisecondsInDay);
  return date.toISOString();
}

/** Returns the records of a reader who gets faster and moves to harder texts over the period. */
export function createReadingHistory(
  random: Random,
  student: Student,
  period: { startTime: number; endTime: number },
  recordCount: number,
): Assessment[] {
  const ability = random.nextFraction();
  return Array.from({ length: recordCount }, (_, index) => {
    const progress = recordCount === 1 ? 1 : index / (recordCount - 1);
    const [passageTitle, textLevel, wordCount] =
      PASSAGES[Math.floor(ability * 7 + progress * 3.9)]!;
    const wpm = Math.round(38 + ability * 55 + progress * 32 + random.nextInteger(-6, 6));
    const isOneMinuteCheck = index % 3 === 1 && wpm < wordCount;
    const wordsRead = isOneMinuteCheck ? wpm : wordCount;
    const errorRate =
      0.135 - ability * 0.1 - progress * 0.02 + (random.nextFraction() - 0.5) * 0.05;
    const assessedAt = getSchoolTime(
      random,
      period.startTime + progress * (period.endTime - period.startTime),
    );
    return createAssessment(random, student, assessedAt, {
      ...getWordCountFields(wordsRead, wordCount),
      passageTitle,
      textLevel,
      mode: index % 5 === 3 ? 'manual' : 'live',
      errors: Math.max(0, Math.round(wordsRead * errorRate)),
      selfCorrections: random.nextInteger(0, 4),
      durationMs: isOneMinuteCheck ? 60_000 : Math.round((wordCount / wpm) * 600) * 100,
      timeLimitMs: isOneMinuteCheck ? 60_000 : null,
      isNormEligible: index % 3 === 1,
      notes: random.nextFraction() < 0.3 ? random.pickItem(NOTES) : '',
    });
  });
}
