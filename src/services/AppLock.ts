import i18next from 'i18next';
import * as v from 'valibot';

import type { Platform } from '../platform';
import { createObservable, type Observable } from '../utils/observable';
import type { AuthState } from './AuthService';
import { loadPreference, type Preference } from './preferences';

const LOCK_TIMEOUT_MS = 300_000;
/** Network time corrects a phone's clock by less than this. */
const MAX_CLOCK_CORRECTION_MS = 5_000;

/** `covered` hides an unlocked app while it is not active, as in the app switcher. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

type LockPlatform = Pick<Platform, 'appState' | 'deviceLock' | 'preferences'>;
type AuthStatus = Observable<Pick<AuthState, 'status'>>;

interface ClockReading {
  wallTimeMs: number;
  uptimeMs: number;
}

/** A clock that was set back also counts as a timeout. */
function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTimeMs - start.wallTimeMs;
  const uptimeElapsedMs = end.uptimeMs - start.uptimeMs;
  return (
    Math.max(wallElapsedMs, uptimeElapsedMs) > LOCK_TIMEOUT_MS ||
    wallElapsedMs < uptimeElapsedMs - MAX_CLOCK_CORRECTION_MS
  );
}

/** Decides when a signed-in user must authenticate to the phone again. */
export class AppLock {
  readonly status = createObservable<LockStatus>('unlocked');
  private isLocked: boolean;
  private isPromptOpen = false;
  private shouldPromptWhenActive = true;
  private inactiveSince?: ClockReading;

  private constructor(
    private readonly platform: LockPlatform,
    private readonly authState: AuthStatus,
    readonly isEnabled: Preference<boolean>,
  ) {
    this.isLocked = this.isInEffect();
    this.publishStatus();
  }

  static async load(
    platform: LockPlatform,
    authState: AuthStatus,
  ): Promise<AppLock> {
    const isEnabled = await loadPreference(
      platform.preferences,
      'appLock',
      v.boolean(),
      false,
    );
    return new AppLock(platform, authState, isEnabled);
  }

  /** Follows the app's state, and prompts if it starts locked. Returns the function that stops. */
  start(): () => void {
    const { appState } = this.platform;
    const unsubscribers = [
      appState.subscribe(() => this.handleAppState()),
      this.authState.subscribe(() => this.publishStatus()),
      this.isEnabled.subscribe(() => this.publishStatus()),
    ];
    this.handleAppState();
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  /** Turns the lock on if the user authenticates, and resolves to whether they did. */
  async enable(): Promise<boolean> {
    const isAuthenticated = await this.showPrompt(
      i18next.t('lock.enablePrompt'),
    );
    if (isAuthenticated) {
      await this.isEnabled.save(true);
    }
    return isAuthenticated;
  }

  async unlock(): Promise<void> {
    if (await this.showPrompt(i18next.t('lock.unlockPrompt'))) {
      this.isLocked = false;
      this.publishStatus();
    }
  }

  private async showPrompt(message: string): Promise<boolean> {
    this.isPromptOpen = true;
    const isAuthenticated = await this.platform.deviceLock.authenticate({
      message,
      cancelLabel: i18next.t('common.cancel'),
    });
    this.isPromptOpen = false;
    if (isAuthenticated && this.inactiveSince) {
      this.inactiveSince = this.readClocks();
    }
    return isAuthenticated;
  }

  private handleAppState(): void {
    if (this.platform.appState.get() === 'active') {
      this.handleActivation();
    } else if (!this.inactiveSince) {
      this.inactiveSince = this.readClocks();
      // The prompt itself deactivates the app. Prompting on that return would undo Cancel.
      this.shouldPromptWhenActive = !this.isPromptOpen;
    }
    this.publishStatus();
  }

  private handleActivation(): void {
    if (this.inactiveSince && this.isInEffect()) {
      this.isLocked ||= hasTimedOut(this.inactiveSince, this.readClocks());
    }
    this.inactiveSince = undefined;
    if (this.isLocked && this.shouldPromptWhenActive) {
      void this.unlock();
    }
  }

  private publishStatus(): void {
    const isInEffect = this.isInEffect();
    this.isLocked &&= isInEffect;
    this.platform.deviceLock.setSnapshotHidden(isInEffect);
    if (this.isLocked) {
      this.status.set('locked');
    } else {
      this.status.set(
        isInEffect && this.inactiveSince ? 'covered' : 'unlocked',
      );
    }
  }

  private isInEffect(): boolean {
    return this.isEnabled.get() && this.authState.get().status === 'signedIn';
  }

  private readClocks(): ClockReading {
    return {
      wallTimeMs: Date.now(),
      uptimeMs: this.platform.deviceLock.getUptimeMs(),
    };
  }
}
