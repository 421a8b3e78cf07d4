import axios from 'axios';

import type { Platform } from '../platform';
import { getRefusal } from './apiErrors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** Configures the generated client. `onUnauthenticated` receives a session token that was refused. */
export function configureApiClient(
  platform: Pick<Platform, 'apiBaseUrl' | 'httpAdapter'>,
  onUnauthenticated: (token: string) => void,
): void {
  const instance = axios.create({
    adapter: platform.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  instance.interceptors.response.use(
    response => {
      // A captive portal answers any request with a page and status 200.
      if (String(response.headers['content-type']).startsWith('text/html')) {
        throw new Error('Expected an API response, received text/html');
      }
      return response;
    },
    (error: unknown) => {
      if (
        axios.isAxiosError(error) &&
        getRefusal(error)?.code === 'unauthenticated'
      ) {
        const header = String(error.config?.headers.Authorization);
        onUnauthenticated(header.replace('Bearer ', ''));
      }
      throw error;
    },
  );
  client.setConfig({ axios: instance, baseURL: platform.apiBaseUrl });
  setApiCredentials({});
}

/** Sets the identity of later requests. A request keeps the identity that it started with. */
export function setApiCredentials(credentials: {
  token?: string;
  membershipId?: string;
}): void {
  client.setConfig({
    headers: {
      Authorization: credentials.token ? `Bearer ${credentials.token}` : null,
      'X-Membership-Id': credentials.membershipId ?? null,
    },
  });
}

/** Returns the headers of a request that acts as `membershipId`, whichever is on screen. */
export function getMembershipHeaders(membershipId: string) {
  return { 'X-Membership-Id': membershipId };
}
