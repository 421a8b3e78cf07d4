import {
  type BrowserContext,
  expect,
  type Locator,
  type Page,
  type WebSocketRoute,
} from '@playwright/test';
import { t } from 'i18next';

import { API_PORT, API_URL } from './addresses';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Drives the preview as one phone. Its storage lasts across launches. */
export class Phone {
  private currentPage: Page | undefined;
  private isServerReachable = true;
  /** The app's end of its live-update socket, once the server has accepted it. */
  private socket: WebSocketRoute | undefined;

  constructor(
    readonly context: BrowserContext,
    private readonly fontScale: number,
  ) {}

  get page(): Page {
    if (!this.currentPage) {
      throw new Error('The app is not running. Call launchApp first.');
    }
    return this.currentPage;
  }

  get isSocketConnected(): boolean {
    return this.socket !== undefined;
  }

  async launchApp(): Promise<void> {
    this.currentPage = await this.context.newPage();
    await this.page.routeWebSocket(/\/live$/, socket =>
      this.proxySocket(socket),
    );
    const devTools = await this.context.newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await this.page.goto(`/?apiPort=${API_PORT}&fontScale=${this.fontScale}`);
  }

  async killApp(): Promise<void> {
    // Unlike closing the page, navigating waits for `pagehide`, where the preview stores SQLite.
    await this.page.goto('/metadata.json');
    await this.page.close();
    this.currentPage = undefined;
    this.socket = undefined;
  }

  async restartApp(): Promise<void> {
    await this.killApp();
    await this.launchApp();
  }

  /** Launches the app if it is not running, and submits the sign-in form. */
  async submitSignIn({
    email,
    password,
  }: {
    email: string;
    password: string;
  }): Promise<void> {
    if (!this.currentPage) {
      await this.launchApp();
    }
    await this.getField(t('account.email')).fill(email);
    await this.getField(t('account.password')).fill(password);
    await this.tapButton(t('account.signIn.submit'));
  }

  async signIn(credentials: {
    email: string;
    password: string;
  }): Promise<void> {
    await this.submitSignIn(credentials);
    await expect(this.getButton(t('common.openMenu'))).toBeVisible();
  }

  async signOut(): Promise<void> {
    await this.openFromMenu(t('settings.title'));
    await this.tapButton(t('account.signOut.action'));
    await this.tapDialogButton(t('account.signOut.action'));
  }

  /** Sets both whether requests arrive and what the phone reports. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.setServerReachable(isOnline);
    await this.setDeviceFlag('isOffline', !isOnline);
  }

  /** Sets whether requests and the live-update socket reach the server. */
  async setServerReachable(isReachable: boolean): Promise<void> {
    this.isServerReachable = isReachable;
    await this.context.unroute(`${API_URL}/**`);
    if (!isReachable) {
      await this.context.route(`${API_URL}/**`, route => route.abort());
      await this.socket?.close();
      this.socket = undefined;
    }
  }

  /** Answers the API requests that match `pathGlob` with an error, until `context.unrouteAll`. */
  async refuseRequests(
    pathGlob: string,
    status: number,
    code: string,
  ): Promise<void> {
    await this.context.route(API_URL + pathGlob, route =>
      route.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Leaves the API requests that match `pathGlob` unanswered. */
  async stallRequests(pathGlob: string): Promise<void> {
    await this.context.route(API_URL + pathGlob, () => undefined);
  }

  /** Sets or clears the localStorage key `device.<name>`, which a stand-in of the preview reads. */
  async setDeviceFlag(name: string, isSet: boolean): Promise<void> {
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: `device.${name}`, value: isSet ? 'true' : '' },
    );
  }

  /** Matches a button's whole label, or the title at the start of a row's label. */
  getButton(label: string): Locator {
    const escapedLabel = label
      .replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return this.page.getByRole('button', {
      name: new RegExp(`^${escapedLabel}(,|$)`),
    });
  }

  getField(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Matches a whole text on the current screen. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async tapButton(label: string): Promise<void> {
    await this.getButton(label).click();
  }

  async tapDialogButton(label: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  async tapTab(label: string): Promise<void> {
    await this.page.getByRole('tab', { name: label, exact: true }).click();
  }

  /** Taps the first checkbox or radio button whose label contains `text`. */
  async tapChoice(text: string): Promise<void> {
    await this.page
      .getByRole('checkbox', { name: text })
      .or(this.page.getByRole('radio', { name: text }))
      .first()
      .click();
  }

  async openFromMenu(label: string): Promise<void> {
    await this.tapButton(t('common.openMenu'));
    await this.page.getByRole('link', { name: label, exact: true }).click();
  }

  async openClassTab(className: string, tabLabel: string): Promise<void> {
    await this.openFromMenu(t('classes.title'));
    await this.tapButton(className);
    await this.tapTab(tabLabel);
  }

  /** Enters `value` in the open date or time picker, and confirms it. */
  async pickDateTime(value: string): Promise<void> {
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.tapDialogButton(t('common.done'));
  }

  private proxySocket(socket: WebSocketRoute): void {
    const server = socket.connectToServer();
    server.onMessage(message => {
      if (this.isServerReachable) {
        this.socket = socket;
        socket.send(message);
      } else {
        void socket.close();
      }
    });
    socket.onClose(() => {
      if (this.socket === socket) {
        this.socket = undefined;
      }
      void server.close();
    });
  }
}
