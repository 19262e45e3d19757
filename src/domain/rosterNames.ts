import { isNameSuffix, splitName } from './names';
import { parseGradeText } from './rosterGrades';
import { collapseWhitespace } from './text';
import type { Grade } from './types';

export interface RosterName {
  name: string;
  /** The name if the list has first and last names in the opposite order. */
  swappedName: string;
}

const LIST_MARKER = /^(?:#?\(?\d{1,4}(?: ?[.):–-] ?| )(?=\p{L})|[-–—•*·▪◦●○☐□]\s*)/u;
const EMAIL_ADDRESS = /\S*@\S*/g;
const SEPARATED_GRADE = /^(.+?)\s*(?: [-–—] |[:(])\s*([^()]+?)\)?$/;
const TRAILING_GRADE = /^(\S+ .+?) ((?:grade|gr\.?) ?\S+|\d\S*(?: grade)?|kindergarten)$/i;

export function isNameLike(text: string): boolean {
  return /\p{L}/u.test(text) && !/[\d@]/.test(text);
}

/** Removes a leading number or bullet, and any email address. */
export function removeListDecoration(text: string): string {
  return collapseWhitespace(text.replace(EMAIL_ADDRESS, '').replace(LIST_MARKER, ''));
}

/** Splits "Mia Tran (K)" or "Mia Tran 2nd". A bare letter, as in "Zoe K", stays in the name. */
export function splitTrailingGrade(text: string): { nameText: string; grade: Grade | null } {
  for (const pattern of [SEPARATED_GRADE, TRAILING_GRADE]) {
    const [, nameText = '', gradeText = ''] = pattern.exec(text) ?? [];
    const grade = parseGradeText(gradeText);
    if (grade !== null) return { nameText, grade };
  }
  return { nameText: text, grade: null };
}

export function joinNameParts(firstName: string, lastName: string, suffix = ''): RosterName {
  return {
    name: collapseWhitespace(`${firstName} ${lastName} ${suffix}`),
    swappedName: collapseWhitespace(`${lastName} ${firstName} ${suffix}`),
  };
}

/** Reads "First Last" or "Last, First", each with an optional suffix such as Jr. */
export function parseFullName(text: string): RosterName {
  const parts = text.split(',').map(collapseWhitespace).filter(Boolean);
  const suffix = parts.slice(1).find(isNameSuffix) ?? '';
  const [leadingPart = '', ...givenParts] = parts.filter((part) => part !== suffix);
  if (givenParts.length === 0) {
    const name = splitName(collapseWhitespace(`${leadingPart} ${suffix}`));
    return joinNameParts(name.firstName, name.lastName, name.suffix);
  }
  const givenWords = givenParts.join(' ').split(' ');
  const givenSuffix =
    givenWords.length > 1 && isNameSuffix(givenWords.at(-1) ?? '') ? givenWords.pop() : undefined;
  return joinNameParts(givenWords.join(' '), leadingPart, givenSuffix ?? suffix);
}
