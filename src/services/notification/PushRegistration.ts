import * as v from 'valibot';

import type { Platform } from '../../platform';
import { createObservable } from '../../utils/observable';
import { subscribeToResume } from '../appLifecycle';
import type { AuthService } from '../AuthService';
import type { NotificationCategory } from '../generated';
import { vNotificationCategory } from '../generated/valibot.gen';
import { loadPreference, type Preference } from '../preferences';

/** Null until the user first turns a category on. Until then no push carrier is contacted. */
const vStoredCategories = v.nullable(v.array(vNotificationCategory));

/** Stores each user's categories on this phone, and keeps the signed-in user's registered. */
export class PushRegistration {
  readonly categories = createObservable<NotificationCategory[]>([]);
  /** Why the last registration failed. */
  readonly failure = createObservable<'noCarrier' | 'unreachable' | undefined>(
    undefined,
  );
  private sessionToken: string | undefined;
  private preference: Preference<NotificationCategory[] | null> | undefined;
  /** Gateway calls run one at a time, so that the last choice is the one that the server keeps. */
  private lastCall = Promise.resolve();

  constructor(
    private readonly platform: Platform,
    private readonly auth: AuthService,
  ) {}

  /** Registers now and at each sign-in, and unregisters at each sign-out, for the life of the process. */
  start(): void {
    void this.handleAuthChange();
    this.auth.state.subscribe(() => void this.handleAuthChange());
    subscribeToResume(this.platform, () => {
      if (this.failure.get()) {
        this.registerDevice();
      }
    });
  }

  /** Resolves when the choice is stored on the phone. `failure` reports its registration. */
  async setCategory(
    category: NotificationCategory,
    isEnabled: boolean,
  ): Promise<void> {
    const others = this.categories.get().filter(other => other !== category);
    this.categories.set(isEnabled ? [...others, category] : others);
    this.registerDevice();
    await this.preference?.save(this.categories.get());
  }

  registerDevice(): void {
    this.lastCall = this.lastCall.then(() => this.sendRegistration());
  }

  private async sendRegistration(): Promise<void> {
    const { pushGateway, isOnline } = this.platform;
    const device = await pushGateway.getDeviceToken().catch(() => undefined);
    if (!device) {
      this.failure.set(isOnline.get() ? 'noCarrier' : 'unreachable');
      return;
    }
    try {
      await pushGateway.register(
        device.token,
        device.platform,
        this.categories.get(),
      );
      this.failure.set(undefined);
    } catch {
      this.failure.set('unreachable');
    }
  }

  private async handleAuthChange(): Promise<void> {
    const state = this.auth.getSignedInState();
    if (state?.token === this.sessionToken) {
      return;
    }
    this.endRegistration();
    this.sessionToken = state?.token;
    if (!state) {
      return;
    }
    this.preference = await loadPreference(
      this.platform.preferences,
      `notifications/${state.account.id}`,
      vStoredCategories,
      null,
    );
    const storedCategories = this.preference.get();
    if (storedCategories) {
      this.categories.set(storedCategories);
      this.registerDevice();
    }
  }

  private endRegistration(): void {
    if (this.preference?.get()) {
      // If this fails, the server drops the device with its session token or at its next registration.
      this.lastCall = this.lastCall
        .then(() => this.platform.pushGateway.unregister())
        .catch(() => undefined)
        .then(() => this.failure.set(undefined));
    }
    this.preference = undefined;
    this.categories.set([]);
  }
}
