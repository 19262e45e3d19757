import { formatFileDate } from '@/domain/dates';
import { collapseWhitespace } from '@/domain/text';

/** 40 code points are at most 160 bytes, which leaves room within the 255-byte limit for a name. */
const MAX_PART_LENGTH = 40;

function sanitizePart(part: string): string {
  // Characters that are special in a URI are excluded too, because the name becomes part of one.
  const text = part.normalize('NFC').replace(/[\\/:*?"<>|%#^`{}[\]\p{Cc}\p{Cf}]|\.{2,}/gu, ' ');
  return collapseWhitespace([...text].slice(0, MAX_PART_LENGTH).join('')).replace(/^[. ]+/, '');
}

/** Returns, for example, "Mia T - Reading report - 2027-01-12.pdf". */
export function buildFileName(
  parts: readonly string[],
  date: Date,
  extension: 'pdf' | 'csv' | 'json',
): string {
  return `${[...parts.map(sanitizePart).filter(Boolean), formatFileDate(date)].join(' - ')}.${extension}`;
}
