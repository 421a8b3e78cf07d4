const ARABIC_LETTER = /[\u0620-\u065F\u066E-\u06D3\u0750-\u077F\uFB50-\uFDFF]/;
const LATIN_LETTER = /[A-Za-z]/;

export function hasArabicLetters(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

export function hasLatinLetters(text: string): boolean {
  return LATIN_LETTER.test(text);
}

export function getGivenName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Returns up to two initials, or one in Arabic script, where two letters would join into a word. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  const last = hasArabicLetters(name) ? '' : (others.at(-1) ?? '');
  return (first + last).toUpperCase();
}
