import * as v from 'valibot';

import { convertDurationInput } from '@/domain/durationInput';
import {
  createRecordFormSchema,
  getRecordFormValues,
  type RecordFormValues,
} from '@/domain/recordForm';
import type { AssessmentInput } from '@/domain/types';

import { createAssessmentInput, getDaysAgo, NOW, setClock } from '../support/builders';

function parseForm(
  changes: Partial<RecordFormValues>,
  recordFields: Partial<AssessmentInput> = {},
) {
  const original = createAssessmentInput(recordFields);
  const result = v.safeParse(createRecordFormSchema(original), {
    ...getRecordFormValues(original),
    ...changes,
  });
  const messages = Object.fromEntries(
    (result.issues ?? []).map((issue) => [v.getDotPath(issue), issue.message]),
  );
  return { record: result.success ? result.output : null, messages };
}

const createDuration = (minutes: string, seconds: string) => ({
  duration: { format: 'minutesSeconds' as const, minutes, seconds },
});
const createSeconds = (seconds: string) => ({
  duration: { format: 'secondsOnly' as const, minutes: '', seconds },
});

beforeEach(() => setClock(NOW));

describe('counts', () => {
  it.each(['12abc', '1e2', '-1', '2.5', '', '0', '5001', '1,20', '0,100', '١٢'])(
    'rejects %j as total words',
    (wordCount) => {
      expect(parseForm({ wordCount }).messages).toEqual({
        wordCount: 'Enter a whole number from 1 to 5,000.',
      });
    },
  );

  it.each(['12abc', '1e2', '-1', '2.5', ''])('rejects %j as errors', (errors) => {
    expect(parseForm({ errors }).messages).toEqual({
      errors: 'Enter a whole number, or 0 for none.',
    });
  });

  it.each([
    [' 120 ', 120],
    ['1,200', 1200],
    ['5000', 5000],
  ])('reads %j as %d words', (wordCount, expectedCount) => {
    expect(parseForm({ wordCount }).record?.totalWords).toBe(expectedCount);
  });

  it('accepts errors equal to total words', () => {
    expect(parseForm({ errors: '100' }).record?.errors).toBe(100);
  });

  it('reports too many errors while another field is also invalid', () => {
    expect(parseForm({ errors: '101', selfCorrections: '10000' }).messages).toEqual({
      errors: "Errors can't exceed total words.",
      selfCorrections: 'Enter a whole number from 0 to 9,999.',
    });
  });

  it('stores words read and the passage length of a partial reading', () => {
    expect(
      parseForm({ wordCount: '200', isPartialReading: true, wordsRead: '60' }).record,
    ).toMatchObject({ totalWords: 60, passageWordCount: 200 });
  });

  it('does not treat a corrected passage length as a partial reading', () => {
    expect(parseForm({ wordCount: '60' }).record).toMatchObject({
      totalWords: 60,
      passageWordCount: null,
    });
  });

  it.each(['', '0', '101'])('rejects %j as words read of 100', (wordsRead) => {
    expect(parseForm({ isPartialReading: true, wordsRead }).messages).toEqual({
      wordsRead: 'Enter a whole number from 1 to 100.',
    });
  });
});

describe('duration', () => {
  it.each([
    [createDuration('', ''), null],
    [createDuration('1', '15'), 75_000],
    [createDuration('2', ''), 120_000],
    [createDuration('', '1'), 1000],
    [createDuration('60', '0'), 3_600_000],
    [createSeconds('3,600'), 3_600_000],
  ])('reads %j as %j ms', (changes, expectedMs) => {
    expect(parseForm(changes).record?.durationMs).toBe(expectedMs);
  });

  it.each([
    [createDuration('1', '60'), 'duration.seconds'],
    [createDuration('0', '0'), 'duration.seconds'],
    [createDuration('60', '1'), 'duration.seconds'],
    [createDuration('1.5', ''), 'duration.minutes'],
    [createSeconds('3601'), 'duration.seconds'],
    [createSeconds('1:15'), 'duration.seconds'],
  ])('rejects %j at %s', (changes, expectedPath) => {
    expect(Object.keys(parseForm(changes).messages)).toEqual([expectedPath]);
  });

  it('keeps the milliseconds of an unchanged time', () => {
    expect(parseForm({ errors: '4' }, { durationMs: 42_730 }).record?.durationMs).toBe(42_730);
  });

  it('rejects a one-minute check that is longer than a minute', () => {
    expect(
      Object.keys(parseForm({ ...createSeconds('61'), timeLimitMs: 60_000 }).messages),
    ).toEqual(['timeLimitMs']);
  });

  it('converts the time when the format changes', () => {
    expect(convertDurationInput(createDuration('1', '15').duration, 'secondsOnly').seconds).toBe(
      '75',
    );
  });
});

describe('date', () => {
  it('rejects a change to a future date', () => {
    expect(Object.keys(parseForm({ assessedAt: getDaysAgo(-1) }).messages)).toEqual(['assessedAt']);
  });

  it('accepts an unchanged future date', () => {
    expect(parseForm({ errors: '4' }, { assessedAt: getDaysAgo(-1) }).messages).toEqual({});
  });
});

it('rejects notes over 1,000 characters', () => {
  expect(parseForm({ notes: 'x'.repeat(1001) }).messages).toEqual({
    notes: 'Use 1,000 characters or fewer.',
  });
});
