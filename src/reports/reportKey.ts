import { compareWithNorms, listFluencyStandards, NORMS_CITATION } from '@/domain/fluencyNorms';
import { LEVEL_LABELS, LEVEL_RANGE_LABELS } from '@/domain/formatting';
import { compareText } from '@/domain/text';
import { LEVELS, type AssessmentInput, type Level } from '@/domain/types';

import type { ReportBlock } from './reportModel';

const LEVEL_MEANINGS: Record<Level, string> = {
  independent: 'The child can read this text alone.',
  instructional: 'The text is right for learning with help.',
  frustrational: 'The text is too hard for now.',
};

const BASIC_ENTRIES = [
  {
    term: 'Accuracy',
    description:
      'The share of words read correctly. It often dips when a child moves to a harder text.',
  },
  {
    term: 'Rates',
    description:
      'Error rate 1:20 is one error in 20 words. SC rate 1:4 means the child self-corrected one mistake in four.',
  },
  {
    term: 'Speed',
    description:
      'WPM is words per minute, WPS words per second, and WCPM words correct per minute.',
  },
];

/** Returns the plain-language key, with the standards and the citation that `records` call for. */
export function buildKeyBlock(
  records: readonly AssessmentInput[],
  audience: 'families' | 'staff' = 'families',
): ReportBlock {
  const standards = [...new Set(records.flatMap(listFluencyStandards))].sort(compareText);
  const hasPercentile = records.some((record) => compareWithNorms(record).band !== null);
  const entries = [
    ...(audience === 'families' ? BASIC_ENTRIES : []),
    ...LEVELS.map((level) => ({
      term: LEVEL_LABELS[level],
      description: `${LEVEL_RANGE_LABELS[level]}. ${LEVEL_MEANINGS[level]}`,
    })),
  ];
  if (hasPercentile) {
    entries.push({
      term: 'Percentile',
      description: `WCPM compared with US students in the same grade and season; the 50th is the middle. One reading is not a diagnosis. Source: ${NORMS_CITATION}`,
    });
  }
  if (standards.length > 0) {
    entries.push({
      term: 'Common Core',
      description: `Evidence for ${standards.join(', ')} (reading fluency).`,
    });
  }
  return { kind: 'definitions', heading: 'How to read this report', entries };
}
