import i18next from 'i18next';
import type { BaseIssue } from 'valibot';

import { getRefusal } from '../services/apiErrors';
import en from './locales/en.json';

const codesByIssueType: Partial<Record<string, string>> = {
  min_value: 'too_small',
  max_value: 'too_large',
  min_length: 'too_short',
  max_length: 'too_long',
};

const codesByArrayIssueType: Partial<Record<string, string>> = {
  min_length: 'too_few',
  max_length: 'too_many',
};

/** Translates a server error code, which any feature's `errors` object may define. */
export function describeErrorCode(code: string, limit?: number): string {
  const keys = Object.keys(en).map(feature => `${feature}.errors.${code}`);
  return i18next.t(keys, {
    limit,
    defaultValue: i18next.t('common.errors.unknown'),
  });
}

/** Returns the sentence that tells the user why a request failed. */
export function describeError(error: unknown): string {
  const refusal = getRefusal(error);
  const fieldError = refusal?.fieldErrors?.[0];
  return describeErrorCode(
    fieldError?.code ?? refusal?.code ?? 'unreachable',
    fieldError?.limit,
  );
}

/** Gives a form's valibot issue the same sentence as the server's matching field error. */
export function describeValidationIssue(issue: BaseIssue<unknown>): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return describeErrorCode('required');
  }
  const codes = Array.isArray(issue.input)
    ? codesByArrayIssueType
    : codesByIssueType;
  return describeErrorCode(
    codes[issue.type] ?? 'invalid',
    Number(issue.requirement),
  );
}
