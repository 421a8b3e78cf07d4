import type { Links } from '../../src/platform/links';

/** Clears the fragment, so that a reload does not replay the link and the same link can be opened again. */
function takeLinkFromFragment(): string | null {
  const url = decodeURIComponent(location.hash.slice(1));
  history.replaceState(null, '', location.pathname + location.search);
  return url || null;
}

/**
 * The preview's URL fragment is the incoming link, as in `/#hudur://…`. The last URL that the app
 * opened is kept in localStorage as `device.openedUrl`.
 */
export const browserLinks: Links = {
  getInitialUrl: () => Promise.resolve(takeLinkFromFragment()),
  subscribeToUrls(listener) {
    function handleHashChange() {
      const url = takeLinkFromFragment();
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
