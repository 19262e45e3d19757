import * as v from 'valibot';

import { createDurationInput, parseDurationInput, type DurationInput } from './durationInput';
import { createIntegerTextSchema, parseIntegerText, wordCountTextSchema } from './formSchemas';
import { MAX_SELF_CORRECTIONS } from './limits';
import { getPassage, getWordCountFields } from './records';
import {
  assessmentEntries,
  ERROR_LIMIT_MESSAGE,
  getIntegerRangeMessage,
  wordCountSchema,
} from './recordSchemas';
import type { AssessmentInput } from './types';

/** The form of Manual Entry and Results, which edits every field of an assessment. */
export interface RecordFormValues extends Pick<
  AssessmentInput,
  | 'studentId'
  | 'studentGrade'
  | 'assessedAt'
  | 'passageTitle'
  | 'textLevel'
  | 'timeLimitMs'
  | 'isNormEligible'
  | 'notes'
> {
  /** The passage length. */
  wordCount: string;
  isPartialReading: boolean;
  /** Ignored unless `isPartialReading` is true. */
  wordsRead: string;
  errors: string;
  selfCorrections: string;
  duration: DurationInput;
}

export function getRecordFormValues(record: AssessmentInput): RecordFormValues {
  const isPartialReading = record.passageWordCount !== null;
  return {
    studentId: record.studentId,
    studentGrade: record.studentGrade,
    assessedAt: record.assessedAt,
    passageTitle: record.passageTitle ?? '',
    textLevel: record.textLevel ?? '',
    timeLimitMs: record.timeLimitMs,
    isNormEligible: record.isNormEligible,
    notes: record.notes,
    wordCount: String(getPassage(record).wordCount),
    isPartialReading,
    wordsRead: isPartialReading ? String(record.totalWords) : '',
    errors: String(record.errors),
    selfCorrections: String(record.selfCorrections),
    duration: createDurationInput(record.durationMs, 'minutesSeconds'),
  };
}

const durationSchema = v.pipe(
  v.object({
    format: v.picklist(['minutesSeconds', 'secondsOnly']),
    minutes: v.string(),
    seconds: v.string(),
  }),
  v.rawTransform(({ dataset: { value: input }, addIssue, NEVER }) => {
    const result = parseDurationInput(input);
    if (result.isValid) return result.durationMs;
    const { field: key, message } = result;
    addIssue({
      message,
      path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
    });
    return NEVER;
  }),
);

type WordCountValues = { wordCount: number; isPartialReading: boolean; wordsRead: number };

function getWordsRead({ wordCount, isPartialReading, wordsRead }: WordCountValues): number {
  return isPartialReading ? wordsRead : wordCount;
}

function hasValidWordsRead(values: WordCountValues): boolean {
  return getWordsRead(values) >= 1 && getWordsRead(values) <= values.wordCount;
}

/** Returns a schema that applies form values to `original` and outputs the changed record. */
export function createRecordFormSchema(
  original: AssessmentInput,
): v.GenericSchema<RecordFormValues, AssessmentInput> {
  // The form shows whole seconds, so an unchanged time keeps the milliseconds of the original.
  const originalWholeSecondsMs =
    original.durationMs && Math.floor(original.durationMs / 1000) * 1000;

  return v.pipe(
    v.object({
      studentId: assessmentEntries.studentId,
      studentGrade: assessmentEntries.studentGrade,
      assessedAt: v.pipe(
        assessmentEntries.assessedAt,
        // An unchanged date is accepted, because the device clock may have been wrong.
        v.check(
          (assessedAt) =>
            assessedAt === original.assessedAt || Date.parse(assessedAt) <= Date.now(),
          "Choose a date and time that isn't in the future.",
        ),
      ),
      passageTitle: assessmentEntries.passageTitle,
      textLevel: assessmentEntries.textLevel,
      timeLimitMs: assessmentEntries.timeLimitMs,
      isNormEligible: assessmentEntries.isNormEligible,
      notes: assessmentEntries.notes,
      wordCount: wordCountTextSchema,
      isPartialReading: v.boolean(),
      wordsRead: v.pipe(v.string(), v.transform(parseIntegerText)),
      errors: createIntegerTextSchema(0, Infinity, 'Enter a whole number, or 0 for none.'),
      selfCorrections: createIntegerTextSchema(0, MAX_SELF_CORRECTIONS),
      duration: durationSchema,
    }),
    v.forward(
      v.partialCheck(
        [['wordCount'], ['isPartialReading'], ['wordsRead']],
        // A check that depends on an invalid field passes, so that only that field has a message.
        (values) => !v.is(wordCountSchema, values.wordCount) || hasValidWordsRead(values),
        (issue) => getIntegerRangeMessage(1, issue.input.wordCount),
      ),
      ['wordsRead'],
    ),
    v.forward(
      v.partialCheck(
        [['wordCount'], ['isPartialReading'], ['wordsRead'], ['errors']],
        (values) => !hasValidWordsRead(values) || values.errors <= getWordsRead(values),
        (issue) =>
          issue.input.isPartialReading ? "Errors can't exceed words read." : ERROR_LIMIT_MESSAGE,
      ),
      ['errors'],
    ),
    v.forward(
      v.partialCheck(
        [['timeLimitMs'], ['duration']],
        ({ timeLimitMs, duration }) =>
          timeLimitMs === null || (duration ?? Infinity) <= timeLimitMs,
        'A one-minute check needs a time of 1 to 60 seconds.',
      ),
      ['timeLimitMs'],
    ),
    v.transform(({ wordCount, isPartialReading, wordsRead, duration, ...fields }) => ({
      id: original.id,
      mode: original.mode,
      ...fields,
      ...getWordCountFields(getWordsRead({ wordCount, isPartialReading, wordsRead }), wordCount),
      durationMs: duration === originalWholeSecondsMs ? original.durationMs : duration,
    })),
  );
}
