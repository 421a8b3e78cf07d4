import type { Links } from '../../src/platform/links';

function readLinkFromFragment(): string | null {
  return decodeURIComponent(location.hash.slice(1)) || null;
}

/**
 * The preview's URL fragment is the incoming link, as in `/#hudur://…`. The last URL that the app
 * opened is kept in localStorage as `device.openedUrl`.
 */
export const browserLinks: Links = {
  getInitialUrl: () => Promise.resolve(readLinkFromFragment()),
  subscribeToUrls(listener) {
    function handleHashChange() {
      const url = readLinkFromFragment();
      if (url) {
        listener(url);
      }
    }
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
  openUrl(url) {
    localStorage.setItem('device.openedUrl', url);
    // A test must not reach the site behind a link.
    if (!navigator.webdriver) {
      window.open(url, '_blank', 'noopener');
    }
    return Promise.resolve();
  },
  openSettings: () =>
    Promise.resolve(console.info('Opened the phone’s settings')),
};
