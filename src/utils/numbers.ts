import * as v from 'valibot';

/** Parses a whole number typed in ASCII, Arabic-Indic or Persian digits. Returns NaN for other text. */
export function parseWholeNumber(text: string): number {
  // In both Unicode ranges, the low four bits of a digit's code point are its value.
  const digits = text
    .trim()
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    );
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A required form field whose text is a whole number. */
export const vWholeNumberText = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.transform(parseWholeNumber),
);
