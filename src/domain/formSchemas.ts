import * as v from 'valibot';

import { MAX_TOTAL_WORDS } from './limits';
import {
  assessmentEntries,
  createIntegerSchema,
  getIntegerRangeMessage,
  studentEntries,
} from './recordSchemas';
import type { Passage } from './types';

const INTEGER_TEXT = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/;

/** Parses ASCII digits with optional thousands separators. Returns NaN for any other text. */
export function parseIntegerText(text: string): number {
  const trimmedText = text.trim();
  return INTEGER_TEXT.test(trimmedText) ? Number(trimmedText.replaceAll(',', '')) : NaN;
}

export function createIntegerTextSchema(
  min: number,
  max: number,
  message = getIntegerRangeMessage(min, max),
): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.transform(parseIntegerText), createIntegerSchema(min, max, message));
}

export const wordCountTextSchema = createIntegerTextSchema(1, MAX_TOTAL_WORDS);

export const studentFormSchema = v.object({
  name: studentEntries.name,
  grade: studentEntries.grade,
  groupName: studentEntries.groupName,
  notes: studentEntries.notes,
});

export type StudentFormValues = v.InferInput<typeof studentFormSchema>;

const setupPassageEntries = {
  passageTitle: assessmentEntries.passageTitle,
  textLevel: assessmentEntries.textLevel,
  wordCount: wordCountTextSchema,
  timeLimitMs: assessmentEntries.timeLimitMs,
};

export const passageFormSchema = v.object(setupPassageEntries);

export function getPassageFormValues(
  passage: Passage | null,
): v.InferInput<typeof passageFormSchema> {
  return {
    passageTitle: passage?.passageTitle ?? '',
    textLevel: passage?.textLevel ?? '',
    wordCount: passage ? String(passage.wordCount) : '',
    timeLimitMs: passage?.timeLimitMs ?? null,
  };
}

export const setupFormSchema = v.object({
  ...setupPassageEntries,
  student: v.variant('isNew', [
    v.object({
      isNew: v.literal(false),
      id: v.pipe(v.string(), v.nonEmpty('Choose a student.')),
      name: v.string(),
      grade: studentEntries.grade,
    }),
    v.object({
      isNew: v.literal(true),
      id: v.string(),
      name: studentEntries.name,
      grade: studentEntries.grade,
    }),
  ]),
});

export type SetupFormValues = v.InferInput<typeof setupFormSchema>;
export type SetupFormOutput = v.InferOutput<typeof setupFormSchema>;

export function createWordsReadFormSchema(
  errorCount: number,
  passageLength: number,
): v.GenericSchema<{ wordsRead: string }, { wordsRead: number }> {
  return v.object({ wordsRead: createIntegerTextSchema(Math.max(1, errorCount), passageLength) });
}
