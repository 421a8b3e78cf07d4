import type { Links } from '../../src/platform/links';
import { createObservable } from '../../src/utils/observable';

/** Set `incomingUrl` before the launch for an initial link, or after it for one opened later. */
export function createFakeLinks() {
  const incomingUrl = createObservable('');
  const links: Links = {
    getInitialUrl: () => Promise.resolve(incomingUrl.get() || null),
    subscribeToUrls: listener =>
      incomingUrl.subscribe(() => listener(incomingUrl.get())),
    openUrl: jest.fn(() => Promise.resolve()),
    openSettings: jest.fn(() => Promise.resolve()),
  };
  return { ...jest.mocked(links), incomingUrl };
}
