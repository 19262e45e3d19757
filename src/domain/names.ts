const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

export function isNameSuffix(word: string): boolean {
  return NAME_SUFFIX.test(word);
}

/** Splits `name` at its last word, skipping a suffix such as Jr. A single word is the last name. */
export function splitName(name: string): { firstName: string; lastName: string; suffix: string } {
  const words = name.split(' ');
  const suffix = words.length > 1 && isNameSuffix(words.at(-1) ?? '') ? words.pop() : '';
  const lastName = (words.pop() ?? '').replace(/,$/, '');
  return { firstName: words.join(' '), lastName, suffix: suffix ?? '' };
}

/** Returns one letter for a script without capitals, where two could read as a word. */
export function getInitials(name: string): string {
  const { firstName, lastName } = splitName(name);
  const letters = [firstName, lastName].flatMap((part) => /[\p{L}\p{N}]/u.exec(part)?.[0] ?? []);
  return (/\p{Lo}/u.test(letters.join('')) ? letters.slice(0, 1) : letters).join('').toUpperCase();
}
