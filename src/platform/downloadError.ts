import { AxiosError, type AxiosResponse } from 'axios';

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** Returns a failed download as the API client's kind of error, so that `describeError` explains it. */
export function createDownloadError(status: number, body = ''): Error {
  const error = new AxiosError(`Download failed with status ${status}`);
  error.response = { status, data: parseBody(body) } as AxiosResponse;
  return error;
}
