import fc from 'fast-check';

import { layOutChart } from '@/domain/chartLayout';
import { buildAccuracySeries, buildWcpmSeries } from '@/domain/chartSeries';

import { createAssessment, getDaysAgo, NOW } from '../support/builders';

const createDailyRecords = (dayCount: number) =>
  Array.from({ length: dayCount }, (_, index) =>
    createAssessment({ assessedAt: getDaysAgo(index) }),
  );

it('builds no series from one record', () => {
  expect(buildAccuracySeries(createDailyRecords(1))).toBeNull();
});

it.each([
  [30, '30 assessments'],
  [31, 'Weekly means of 31 assessments'],
  [500, 'Monthly means of 500 assessments'],
])('captions %d daily records "%s"', (dayCount, expectedCaption) => {
  expect(buildAccuracySeries(createDailyRecords(dayCount))?.caption).toBe(expectedCaption);
});

it('spaces points by time, not by index', () => {
  const series = buildAccuracySeries(
    [0, 9, 10].map((days) => createAssessment({ assessedAt: getDaysAgo(days) })),
  )!;

  const [first, second, third] = layOutChart(series, 330, 210).points.map((point) => point.x);

  expect((third! - second!) / (second! - first!)).toBeCloseTo(9);
});

it('annotates each change of text level', () => {
  const series = buildAccuracySeries(
    ['J', 'C', 'C'].map((textLevel, index) =>
      createAssessment({ textLevel, assessedAt: getDaysAgo(index) }),
    ),
  )!;

  expect(layOutChart(series, 330, 210).annotations.map(({ text }) => text)).toEqual(['J', 'C']);
});

describe('WCPM series', () => {
  const records = [
    createAssessment({ isNormEligible: true }),
    createAssessment({ assessedAt: getDaysAgo(90) }),
  ];

  it('is null without two timed records', () => {
    expect(
      buildWcpmSeries([createAssessment(), createAssessment({ durationMs: null })]),
    ).toBeNull();
  });

  it('draws records that are not norm-eligible hollow', () => {
    expect(buildWcpmSeries(records)?.points.map((point) => point.isHollow)).toEqual([true, false]);
  });

  it('has a median only for the seasons of norm-eligible records', () => {
    expect(buildWcpmSeries(records)?.medians.map((median) => median.value)).toEqual([84]);
  });
});

it('keeps every point of any records inside the plot', () => {
  const recordArbitrary = fc.record({
    errors: fc.integer({ min: 0, max: 100 }),
    durationMs: fc.integer({ min: 1000, max: 3_600_000 }),
    ageMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 3e11 })),
  });
  fc.assert(
    fc.property(
      fc.array(recordArbitrary, { minLength: 2, maxLength: 40, size: 'max' }),
      (inputs) => {
        const records = inputs
          .sort((first, second) => first.ageMs - second.ageMs)
          .map(({ ageMs, ...fields }) =>
            createAssessment({
              ...fields,
              assessedAt: new Date(NOW.getTime() - ageMs).toISOString(),
            }),
          );
        for (const series of [buildAccuracySeries(records)!, buildWcpmSeries(records)!]) {
          const { points, plot } = layOutChart(series, 330, 210);
          expect(
            points.every(
              ({ x, y }) => x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom,
            ),
          ).toBe(true);
        }
      },
    ),
    { numRuns: 60 },
  );
});
