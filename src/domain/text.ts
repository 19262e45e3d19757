import removeAccents from 'remove-accents';

const collator = new Intl.Collator('en-US', { sensitivity: 'base', numeric: true });

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Removes U+0000, where SQLite truncates text, and lone surrogates, which UTF-8 cannot encode. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

const PRINTABLE_ASCII = /^[ -~\n]*$/;

function foldToAscii(text: string): string {
  const withoutMarks = text.normalize('NFD').replace(/\p{M}/gu, '');
  // removeAccents maps the letters that have no decomposition, such as đ, ł and ø.
  return removeAccents(withoutMarks)
    .replace(/[‘’ʻʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns the form in which text is matched: lower case, no accents, single spaces. */
export function foldText(text: string): string {
  const folded = PRINTABLE_ASCII.test(text) ? text : foldToAscii(removeUnstorableCharacters(text));
  return collapseWhitespace(folded.toLowerCase());
}

export function getSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(' '))].filter((term) => term !== '');
}

export function matchesSearchTerms(text: string, searchTerms: readonly string[]): boolean {
  if (searchTerms.length === 0) return true;
  const foldedText = foldText(text);
  return searchTerms.every((term) => foldedText.includes(term));
}
