const LINK_PATTERN = /\/(?:join|invite|reset)\/([a-z0-9]{1,100})/i;
const CODE_PATTERN = /^[A-Z2-7]{12,26}$/;

/** Returns the code of an https or hudur link anywhere in `text`. */
export function findLinkCode(text: string): string | undefined {
  return LINK_PATTERN.exec(text)?.[1]?.toUpperCase();
}

/** Accepts a link or a bare code. Codes are base32, so a typed 0 or 1 is the letter that it resembles. */
export function parsePastedCode(text: string): string | undefined {
  const code = text
    .toUpperCase()
    .replace(/[\s\u200B-\u200F\u2066-\u2069-]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
  return CODE_PATTERN.test(code) ? code : findLinkCode(text);
}
