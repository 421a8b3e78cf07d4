import { isAxiosError } from 'axios';
import * as v from 'valibot';

import { type QueryState } from '../types/query';
import type { ErrorBody } from './generated';
import { vErrorBody } from './generated/valibot.gen';

interface Refusal extends ErrorBody {
  status: number;
}

/**
 * Returns the error response that Hudur's server sent, or undefined for any other failure: no
 * connection, a timeout, or an answer from a proxy or captive portal.
 */
export function getRefusal(error: unknown): Refusal | undefined {
  if (isAxiosError<unknown>(error) && v.is(vErrorBody, error.response?.data)) {
    return { ...error.response.data, status: error.response.status };
  }
  return undefined;
}

/** Returns whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  const status = getRefusal(error)?.status;
  return status === undefined || status === 429 || status >= 500;
}

/** Returns whether the record is missing, or the caller may not have it. */
export function isAccessError(error: unknown): boolean {
  const status = getRefusal(error)?.status;
  return status === 403 || status === 404;
}

/** Returns a query's data, unless its latest fetch found the record missing or forbidden. */
export function getAccessibleData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  return isAccessError(query.error) ? undefined : query.data;
}
