import { buildRadarAxes } from '@/domain/radar';
import { compareRecords, describeChange, summarizeTrend } from '@/domain/trends';

import { createAssessment } from '../support/builders';

describe('compareRecords', () => {
  const compareLevels = (from: string | null, to: string | null) =>
    compareRecords({ accuracy: 97, textLevel: from }, { accuracy: 92, textLevel: to });

  it('describes lower accuracy on a harder text as moving up', () => {
    expect(describeChange(compareLevels('C', 'J'))).toBe(
      'Moved up from level C to J. Accuracy −5.0 points on the harder text.',
    );
  });

  it.each([
    ['J', 'j', 'negative'],
    [null, null, 'negative'],
    ['C', 'J', 'neutral'],
    [null, 'J', 'neutral'],
  ])('gives a fall from level %j to %j the tone %s', (from, to, expectedTone) => {
    expect(compareLevels(from, to).tone).toBe(expectedTone);
  });

  it.each([
    ['8', '18', 'up'],
    ['m', 'C', 'down'],
    ['J', '18', null],
    ['AA', 'B', null],
  ])('gives level %s to %s the direction %j', (from, to, expectedDirection) => {
    expect(compareLevels(from, to).textLevelChange?.direction).toBe(expectedDirection);
  });
});

it('averages speed over timed records only', () => {
  const trend = summarizeTrend([
    createAssessment({ durationMs: 30_000 }),
    createAssessment({ durationMs: null }),
    createAssessment(),
  ]);

  expect(trend.meanSpeeds.wpm).toBe(150);
});

describe('buildRadarAxes', () => {
  it('scales each axis from the summed or averaged records', () => {
    const axes = buildRadarAxes(
      [
        createAssessment({ errors: 2, selfCorrections: 1 }),
        createAssessment({ errors: 8, selfCorrections: 4 }),
      ],
      'wpm',
    );

    expect(axes).toEqual([
      { label: 'Accuracy', scaledValue: 0.95, valueText: '95.0% mean' },
      { label: 'WPM', scaledValue: 0.5, valueText: '100 WPM mean' },
      { label: 'SC ratio', scaledValue: 1 / 3, valueText: '1:3' },
      { label: 'Inverse error rate', scaledValue: 0.4, valueText: '20 words per error' },
      { label: 'Consistency', scaledValue: 0.7, valueText: '0.70 (standard deviation 3.0)' },
    ]);
  });

  it('has defined values for untimed records without errors', () => {
    const record = createAssessment({ errors: 0, selfCorrections: 0, durationMs: null });

    expect(buildRadarAxes([record, record], 'wpm').map((axis) => axis.scaledValue)).toEqual([
      1, 0, 1, 1, 1,
    ]);
  });

  it('clamps speed and consistency', () => {
    const axes = buildRadarAxes(
      [createAssessment({ errors: 0, durationMs: 5000 }), createAssessment({ errors: 60 })],
      'wpm',
    );

    expect([axes[1]?.scaledValue, axes[4]?.scaledValue]).toEqual([1, 0]);
  });
});
