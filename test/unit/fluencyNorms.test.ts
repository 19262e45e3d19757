import { compareWithNorms, getPercentileBand, listFluencyStandards } from '@/domain/fluencyNorms';
import type { AssessmentInput } from '@/domain/types';

import { createAssessmentInput } from '../support/builders';

const getLocalTimestamp = (localDateTime: string) => new Date(localDateTime).toISOString();
const WINTER = getLocalTimestamp('2027-01-12T09:00');

describe('getPercentileBand', () => {
  it.each([
    [34, null, 10],
    [35, 10, 25],
    [58, 10, 25],
    [59, 25, 50],
    [83, 25, 50],
    [84, 50, 75],
    [108, 50, 75],
    [109, 75, 90],
    [130, 75, 90],
    [131, 90, null],
  ])(
    'puts %d WCPM in grade 2 winter between %j and %j',
    (wcpm, lowerPercentile, upperPercentile) => {
      expect(getPercentileBand({ grade: '2', assessedAt: WINTER, wcpm })).toEqual({
        season: 'winter',
        medianWcpm: 84,
        lowerPercentile,
        upperPercentile,
      });
    },
  );

  it.each([
    ['2026-07-31T23:59', 'spring'],
    ['2026-08-01T00:00', 'fall'],
    ['2026-11-30T23:59', 'fall'],
    ['2026-12-01T00:00', 'winter'],
    ['2027-02-28T23:59', 'winter'],
    ['2027-03-01T00:00', 'spring'],
  ])('puts local time %s in %s', (localDateTime, expectedSeason) => {
    expect(
      getPercentileBand({ grade: '3', assessedAt: getLocalTimestamp(localDateTime), wcpm: 90 })
        ?.season,
    ).toBe(expectedSeason);
  });

  it.each([
    ['K', WINTER],
    ['Other', WINTER],
    ['1', getLocalTimestamp('2026-10-01T09:00')],
  ] as const)('returns null for grade %s at %s', (grade, assessedAt) => {
    expect(getPercentileBand({ grade, assessedAt, wcpm: 50 })).toBeNull();
  });
});

describe('compareWithNorms', () => {
  const compare = (fields: Partial<AssessmentInput>) =>
    compareWithNorms(
      createAssessmentInput({ assessedAt: WINTER, isNormEligible: true, ...fields }),
    );

  it.each([
    [{ isNormEligible: false }, 'Norms apply only to a first reading of a grade-level passage.'],
    [{ durationMs: null }, 'Norms need a timed reading.'],
    [{ studentGrade: 'K' }, 'There are no national norms for kindergarten.'],
  ] as const)('gives the reason that %j has no band', (fields, reason) => {
    expect(compare(fields)).toEqual({ band: null, reason });
  });

  it.each([
    [75, null],
    [74, expect.stringContaining('suggests fluency support')],
  ])('advises support from 10 below the median: %d WCPM', (totalWords, advice) => {
    expect(compare({ totalWords, errors: 0 })).toMatchObject({ advice });
  });
});

it.each([
  [{ studentGrade: 'K' }, ['RF.K.4']],
  [{ isNormEligible: true, selfCorrections: 0 }, ['RF.2.4b']],
  [{ isNormEligible: false, selfCorrections: 2 }, ['RF.2.4c']],
  [{ studentGrade: 'Other', isNormEligible: true }, []],
] as const)('listFluencyStandards(%j) is %j', (fields, expectedStandards) => {
  expect(listFluencyStandards(createAssessmentInput(fields))).toEqual(expectedStandards);
});
