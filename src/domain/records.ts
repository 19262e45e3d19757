import * as v from 'valibot';

import { studentSchema, unscoredAssessmentSchema } from './recordSchemas';
import { calculateAccuracy, getLevel } from './scoring';
import { foldText } from './text';
import type {
  Assessment,
  AssessmentInput,
  Passage,
  Student,
  StudentInput,
  Timestamps,
} from './types';

/** Returns the timestamps for a write. `updatedAt` increases even if the clock moved backward. */
export function getNextTimestamps(previous: Timestamps | null): Timestamps {
  const now = Date.now();
  if (previous === null) {
    const createdAt = new Date(now).toISOString();
    return { createdAt, updatedAt: createdAt };
  }
  const updatedAt = new Date(Math.max(now, Date.parse(previous.updatedAt) + 1)).toISOString();
  return { createdAt: previous.createdAt, updatedAt };
}

export function addScores<T extends AssessmentInput>(
  input: T,
): T & Pick<Assessment, 'accuracy' | 'level'> {
  const accuracy = calculateAccuracy(input.totalWords, input.errors);
  return { ...input, accuracy, level: getLevel(accuracy) };
}

/** Validates and normalizes `input`. Throws a `ValiError` if it is invalid. */
export function buildStudent(input: StudentInput, timestamps: Timestamps): Student {
  const { createdAt, updatedAt } = timestamps;
  return v.parse(studentSchema, { ...input, createdAt, updatedAt });
}

/** Validates, normalizes and scores `input`. Throws a `ValiError` if it is invalid. */
export function buildAssessment(input: AssessmentInput, timestamps: Timestamps): Assessment {
  const { createdAt, updatedAt } = timestamps;
  return addScores(v.parse(unscoredAssessmentSchema, { ...input, createdAt, updatedAt }));
}

export type AssessmentSortKey = Pick<Assessment, 'assessedAt' | 'createdAt' | 'id'>;

export function getPassage(
  record: Pick<
    AssessmentInput,
    'passageTitle' | 'textLevel' | 'totalWords' | 'passageWordCount' | 'timeLimitMs'
  >,
): Passage {
  return {
    passageTitle: record.passageTitle,
    textLevel: record.textLevel,
    wordCount: record.passageWordCount ?? record.totalWords,
    timeLimitMs: record.timeLimitMs,
  };
}

/** Returns the word count fields for a reading of `wordsRead` words out of `passageLength`. */
export function getWordCountFields(
  wordsRead: number,
  passageLength: number,
): Pick<AssessmentInput, 'totalWords' | 'passageWordCount'> {
  const isPartialReading = wordsRead < passageLength;
  return { totalWords: wordsRead, passageWordCount: isPartialReading ? passageLength : null };
}

/** Titled passages are identified by title, and untitled ones by text level and length. */
export function isSamePassage(first: Passage, second: Passage): boolean {
  if (first.passageTitle !== null || second.passageTitle !== null) {
    return foldText(first.passageTitle ?? '') === foldText(second.passageTitle ?? '');
  }
  return first.textLevel === second.textLevel && first.wordCount === second.wordCount;
}
