import i18next from 'i18next';

import { hasArabicLetters, hasLatinLetters } from '../utils/text';
import { isRightToLeft } from './languages';

const LEFT_TO_RIGHT_MARK = '\u200E';
export const RIGHT_TO_LEFT_MARK = '\u200F';

/**
 * Wraps `text` in Unicode isolates if it has letters that run against the UI's direction. The
 * leading mark keeps a line that starts with `text` in the UI's direction.
 */
export function isolateText(text: string): string {
  const [hasOppositeLetters, mark] = isRightToLeft(i18next.language)
    ? [hasLatinLetters(text), RIGHT_TO_LEFT_MARK]
    : [hasArabicLetters(text), LEFT_TO_RIGHT_MARK];
  return hasOppositeLetters ? `${mark}\u2068${text}\u2069` : text;
}

/** Joins the parts that are not empty into one line, such as "10:00 · Room 3". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  // In Arabic script a dot reads as the digit zero.
  const separator = isRightToLeft(i18next.language) ? '، ' : ' · ';
  return parts.flatMap(part => (part ? isolateText(part) : [])).join(separator);
}

/** The API sends an empty name for a learner whose data is erased. */
export function formatLearnerName(displayName: string): string {
  return displayName || i18next.t('common.formerLearner');
}

/** The API sends an empty name for a teacher or admin who has deleted their account. */
export function formatStaffName(displayName: string): string {
  return displayName || i18next.t('common.formerStaff');
}

/** Formats a fraction from 0 to 1, or a dash if it is unknown. */
export function formatPercent(fraction: number | undefined): string {
  return fraction === undefined
    ? '–'
    : i18next.t('common.percent', { value: Math.round(100 * fraction) });
}

export function describeSignOut(queuedCount: number): string {
  return queuedCount > 0
    ? i18next.t('account.signOut.queuedWarning', { count: queuedCount })
    : i18next.t('account.signOut.message');
}
