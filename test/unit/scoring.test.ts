import fc from 'fast-check';

import {
  calculateAccuracy,
  calculateMeanAccuracy,
  calculateScores,
  getLevel,
  sumAccuracy,
} from '@/domain/scoring';

const COUNTS = { totalWords: 100, errors: 3, selfCorrections: 1, durationMs: 60_000 };

const countsArbitrary = fc.integer({ min: 1, max: 5000 }).chain((totalWords) =>
  fc.record({
    totalWords: fc.constant(totalWords),
    errors: fc.integer({ min: 0, max: totalWords }),
    selfCorrections: fc.integer({ min: 0, max: 9999 }),
    durationMs: fc.integer({ min: 1000, max: 3_600_000 }),
  }),
);

describe('calculateScores', () => {
  it('returns every score of a timed reading', () => {
    expect(calculateScores(COUNTS)).toEqual({
      accuracy: 97,
      level: 'independent',
      errorRatio: 33,
      selfCorrectionRatio: 4,
      wps: 1.67,
      wpm: 100,
      wcpm: 97,
    });
  });

  it('rounds an exact half up', () => {
    expect(calculateAccuracy(80, 29)).toBe(63.8);
  });

  it('derives the level from the rounded accuracy', () => {
    expect(calculateScores({ ...COUNTS, totalWords: 119, errors: 6 })).toMatchObject({
      accuracy: 95,
      level: 'independent',
    });
  });

  it('derives WPM from the unrounded rate', () => {
    expect(calculateScores({ ...COUNTS, durationMs: 35_000 })).toMatchObject({
      wps: 2.86,
      wpm: 171,
    });
  });

  it('returns null speeds without a duration', () => {
    expect(calculateScores({ ...COUNTS, durationMs: null })).toMatchObject({
      wps: null,
      wpm: null,
      wcpm: null,
    });
  });

  it('returns null ratios for zero counts', () => {
    expect(calculateScores({ ...COUNTS, errors: 0, selfCorrections: 0 })).toMatchObject({
      errorRatio: null,
      selfCorrectionRatio: null,
    });
  });

  it('keeps accuracy within half a tenth of the exact value, with ties rounded up', () => {
    fc.assert(
      fc.property(countsArbitrary, ({ totalWords, errors }) => {
        const tenths = Math.round(calculateAccuracy(totalWords, errors) * 10);
        const doubledError = 2 * (tenths * totalWords - (totalWords - errors) * 1000);
        expect(doubledError).toBeGreaterThan(-totalWords);
        expect(doubledError).toBeLessThanOrEqual(totalWords);
      }),
    );
  });

  it('never gives a WCPM above the WPM', () => {
    fc.assert(
      fc.property(countsArbitrary, (counts) => {
        const { wcpm, wpm } = calculateScores(counts);
        expect(wcpm).toBeLessThanOrEqual(wpm!);
      }),
    );
  });
});

it.each([
  [95, 'independent'],
  [94.9, 'instructional'],
  [90, 'instructional'],
  [89.9, 'frustrational'],
])('getLevel(%d) is %s', (accuracy, expectedLevel) => {
  expect(getLevel(accuracy)).toBe(expectedLevel);
});

it('rounds a mean accuracy half up', () => {
  expect(calculateMeanAccuracy(sumAccuracy([{ accuracy: 90.1 }, { accuracy: 90.2 }]))).toBe(90.2);
});
