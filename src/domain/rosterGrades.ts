import { foldText } from './text';
import { GRADES, type Grade } from './types';

const FILLER_TOKEN = /^(grades?|grd|gr|g|grado|level|lvl|year|st|nd|rd|th)$/;
const KINDERGARTEN =
  /^(k|kg|kn|kf|kh|kdg|kgn|kind|kinder|kinderg[ae]r[td][ae]n|(full|half)daykindergarten)$/;
const OTHER_GRADE =
  /^(pk|tk|jk|ps|pr|it|ug|eck|prek|prekg|prekinder.*|preschool.*|transitionalk.*|infanttoddler|ungraded|postgraduate|other)$/;
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

function getGradeFromNumber(gradeNumber: number): Grade | null {
  // Student information systems use 0 for kindergarten and negative numbers for preschool.
  if (!Number.isInteger(gradeNumber) || gradeNumber < -5 || gradeNumber > 13) return null;
  return gradeNumber >= 0 && gradeNumber <= 5 ? (GRADES[gradeNumber] ?? null) : 'Other';
}

/** Returns null for blank or unknown text, and for more than one grade, such as "1/2". */
export function parseGradeText(text: string): Grade | null {
  const allTokens = foldText(text).match(/(?<![\w])-\d+|\d+(\.\d+)?|[a-z]+/g) ?? [];
  const tokens = allTokens.filter((token) => !FILLER_TOKEN.test(token));
  const numbers = tokens.filter((token) => /\d/.test(token)).map(Number);
  const word = tokens.filter((token) => !/\d/.test(token)).join('');
  const [gradeNumber] = numbers;

  if (OTHER_GRADE.test(word)) return 'Other';
  if (KINDERGARTEN.test(word)) return numbers.every((number) => number === 0) ? 'K' : null;
  if (gradeNumber !== undefined) {
    // One letter after the number is a section, as in "2B".
    const isSingleGrade = numbers.length === 1 && word.length <= 1 && /\d/.test(tokens[0] ?? '');
    return isSingleGrade ? getGradeFromNumber(gradeNumber) : null;
  }
  const wordIndex = Math.max(ORDINALS.indexOf(word), CARDINALS.indexOf(word));
  return wordIndex === -1 ? null : getGradeFromNumber(wordIndex + 1);
}
