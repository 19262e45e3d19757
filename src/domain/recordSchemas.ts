import * as v from 'valibot';

import { formatInteger } from './formatting';
import {
  MAX_ASSESSMENT_NOTES_LENGTH,
  MAX_DURATION_MS,
  MAX_GROUP_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSAGE_TITLE_LENGTH,
  MAX_SELF_CORRECTIONS,
  MAX_STUDENT_NOTES_LENGTH,
  MAX_TEXT_LEVEL_LENGTH,
  MAX_TOTAL_WORDS,
  MIN_DURATION_MS,
  ONE_MINUTE_MS,
} from './limits';
import { collapseWhitespace, removeUnstorableCharacters } from './text';
import { ASSESSMENT_MODES, GRADES } from './types';

export const ERROR_LIMIT_MESSAGE = "Errors can't exceed total words.";

function createTextSchema(
  maxLength: number,
  normalizeWhitespace: (text: string) => string,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => normalizeWhitespace(removeUnstorableCharacters(text))),
    v.maxLength(maxLength, `Use ${formatInteger(maxLength)} characters or fewer.`),
  );
}

/** Accepts one line of text, and outputs null for blank text. */
function createOptionalLineSchema(maxLength: number): v.GenericSchema<string | null> {
  return v.pipe(
    v.nullable(createTextSchema(maxLength, collapseWhitespace)),
    v.transform((text) => text || null),
  );
}

export function getIntegerRangeMessage(min: number, max: number): string {
  return `Enter a whole number from ${min} to ${formatInteger(max)}.`;
}

export function createIntegerSchema(
  min: number,
  max: number,
  message = getIntegerRangeMessage(min, max),
): v.GenericSchema<number> {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** Only the `toISOString` format is accepted, because SQL orders timestamps as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => text.length === 24 && new Date(text).toJSON() === text),
);

export const gradeSchema = v.picklist(GRADES, 'Choose a grade.');
export const wordCountSchema = createIntegerSchema(1, MAX_TOTAL_WORDS);

const timestampEntries = { createdAt: timestampSchema, updatedAt: timestampSchema };

export const studentEntries = {
  id: idSchema,
  name: v.pipe(createTextSchema(MAX_NAME_LENGTH, collapseWhitespace), v.nonEmpty('Enter a name.')),
  grade: gradeSchema,
  groupName: createOptionalLineSchema(MAX_GROUP_NAME_LENGTH),
  notes: createTextSchema(MAX_STUDENT_NOTES_LENGTH, (text) => text.trim()),
  archivedAt: v.nullable(timestampSchema),
};

export const assessmentEntries = {
  id: idSchema,
  studentId: idSchema,
  studentGrade: gradeSchema,
  mode: v.picklist(ASSESSMENT_MODES),
  assessedAt: timestampSchema,
  passageTitle: createOptionalLineSchema(MAX_PASSAGE_TITLE_LENGTH),
  textLevel: createOptionalLineSchema(MAX_TEXT_LEVEL_LENGTH),
  totalWords: wordCountSchema,
  errors: createIntegerSchema(0, MAX_TOTAL_WORDS),
  selfCorrections: createIntegerSchema(0, MAX_SELF_CORRECTIONS),
  durationMs: v.nullable(createIntegerSchema(MIN_DURATION_MS, MAX_DURATION_MS)),
  passageWordCount: v.nullable(wordCountSchema),
  timeLimitMs: v.nullable(v.pipe(v.number(), v.value(ONE_MINUTE_MS))),
  isNormEligible: v.boolean(),
  notes: createTextSchema(MAX_ASSESSMENT_NOTES_LENGTH, (text) => text.trim()),
};

export const studentSchema = v.object({ ...studentEntries, ...timestampEntries });

/** A stored assessment without `accuracy` and `level`, which are always recomputed. */
export const unscoredAssessmentSchema = v.pipe(
  v.object({ ...assessmentEntries, ...timestampEntries }),
  v.forward(
    v.check((record) => record.errors <= record.totalWords, ERROR_LIMIT_MESSAGE),
    ['errors'],
  ),
  v.forward(
    v.check((record) => (record.passageWordCount ?? Infinity) > record.totalWords),
    ['passageWordCount'],
  ),
);
