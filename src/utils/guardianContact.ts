import { parseWholeNumber } from './numbers';

// A slash with no spaces stays inside a number, as in 0170/1234567.
const SEGMENT_SEPARATOR = /[,;|·\n،؛]| \/ /;
const BIDI_CONTROL = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const EMAIL = /[^\s:<>()/@]+@[^\s<>()/@]+\.[a-z]{2,}/gi;
const PHONE = /\(?\+?[0-9٠-٩۰-۹][0-9٠-٩۰-۹\s()./-]*[0-9٠-٩۰-۹]/g;
const MIN_PHONE_DIGITS = 7;
/** The E.164 maximum. A longer run of digits is several numbers. */
const MAX_PHONE_DIGITS = 15;

export interface ContactAddress {
  kind: 'phone' | 'email';
  /** The part of a tel, sms or mailto URL after its scheme. */
  address: string;
  /** The words beside it, such as "Mother". Empty if its segment has several addresses. */
  description: string;
}

/** Finds the phone numbers and email addresses in a guardian contact, which is free text. */
export function parseGuardianContact(contact: string): ContactAddress[] {
  return contact
    .replace(BIDI_CONTROL, '')
    .split(SEGMENT_SEPARATOR)
    .flatMap(parseSegment)
    .filter(
      ({ address }, index, addresses) =>
        addresses.findIndex(other => other.address === address) === index,
    );
}

/** Keeps each number on one line, and its groups in order in right-to-left text. */
export function isolatePhoneNumbers(text: string): string {
  return text.replace(
    PHONE,
    number => `\u2066${number.replaceAll(' ', '\u00A0')}\u2069`,
  );
}

function parseSegment(segment: string): ContactAddress[] {
  const phones = (segment.replace(EMAIL, '@').match(PHONE) ?? []).flatMap(
    parsePhoneNumbers,
  );
  const emails = segment.match(EMAIL) ?? [];
  const words = segment
    .replace(EMAIL, '')
    .replace(PHONE, '')
    .replace(/[\s:()<>.-]+/g, ' ')
    .trim();
  const description = phones.length + emails.length === 1 ? words : '';
  return [
    ...phones.map(address => ({
      kind: 'phone' as const,
      address,
      description,
    })),
    ...emails.map(address => ({
      kind: 'email' as const,
      address,
      description,
    })),
  ];
}

function parsePhoneNumbers(text: string): string[] {
  const prefix = text.includes('+') ? '+' : '';
  const dialledText = prefix ? text.replace('(0)', '') : text;
  const digits = [...dialledText]
    .map(parseWholeNumber)
    .filter(Number.isInteger);
  if (digits.length <= MAX_PHONE_DIGITS) {
    return digits.length < MIN_PHONE_DIGITS ? [] : [prefix + digits.join('')];
  }
  const groups = text.split(/\s+-\s+|[\s/]+/);
  const middleIndex = Math.ceil(groups.length / 2);
  return groups.length === 1
    ? []
    : [groups.slice(0, middleIndex), groups.slice(middleIndex)].flatMap(half =>
        parsePhoneNumbers(half.join(' ')),
      );
}
