import * as v from 'valibot';

import type { Platform } from '../platform';
import { createObservable } from '../utils/observable';
import { configureApiClient, setApiCredentials } from './apiClient';
import { accountResource } from './cache/resources';
import { ACCOUNT_SCOPE, type ResponseCache } from './cache/ResponseCache';
import {
  type Account,
  type Authentication,
  type JoinResult,
  type Membership,
  signOut,
} from './generated';
import { vRole } from './generated/valibot.gen';
import { loadPreference, type Preference } from './preferences';
import type { ServerClock } from './serverClock';

const TOKEN_KEY = 'sessionToken';
/** A slower response, such as one that spanned a suspension of the app, says little about the time. */
const MAX_CLOCK_SYNC_LATENCY_MS = 15_000;

export interface SignedInState extends Authentication {
  status: 'signedIn';
  /** The membership on screen. Undefined when the user has none. */
  membership: Membership | undefined;
}

type SignedOutStatus = 'signedOut' | 'expired';

export type AuthState = SignedInState | { status: SignedOutStatus };

/** Null when signed out. iOS keeps the keychain when the app is deleted, but not this. */
const vSessionFlag = v.nullable(
  v.object({ membershipId: v.optional(v.string()), role: v.optional(vRole) }),
);

/** Owns the session token, the account and the selected membership. */
export class AuthService {
  readonly state = createObservable<AuthState>({ status: 'signedOut' });

  private constructor(
    private readonly platform: Platform,
    private readonly cache: ResponseCache,
    private readonly clock: ServerClock,
    private readonly sessionFlag: Preference<v.InferInput<typeof vSessionFlag>>,
  ) {}

  /** Restores the last sign-in with no network request. */
  static async load(
    platform: Platform,
    cache: ResponseCache,
    clock: ServerClock,
  ): Promise<AuthService> {
    const { preferences, keystore } = platform;
    const flag = await loadPreference(
      preferences,
      'session',
      vSessionFlag,
      null,
    );
    const auth = new AuthService(platform, cache, clock, flag);
    configureApiClient(platform, refusedToken => {
      if (refusedToken === auth.getSignedInState()?.token) {
        void auth.endSession('expired');
      }
    });

    const account = cache.read(accountResource);
    if (flag.get() && account) {
      // A keystore that cannot decrypt the token leaves the user able to sign in again.
      const token = await keystore.getItem(TOKEN_KEY).catch(() => null);
      if (token) {
        auth.publishState({ token, account });
      }
    }
    return auth;
  }

  /** Stores the result of signing in, joining or resetting a password, in place of any session. */
  async startSession(
    { token, account }: Authentication,
    membershipId = account.memberships[0]?.id,
  ): Promise<void> {
    if (this.getSignedInState()) {
      await this.signOut();
    }
    await this.clock.syncWithServer(account.readAt);
    await this.platform.keystore.setItem(TOKEN_KEY, token);
    this.cache.clear();
    this.cache.write(accountResource, account);
    await this.saveSelection(account, membershipId);
    this.publishState({ token, account });
  }

  /** Fetches the account and the server's time. */
  async refreshAccount(): Promise<void> {
    const token = this.getSignedInState()?.token;
    const startTime = Date.now();
    const account = await this.cache.refresh(accountResource);
    if (!token || token !== this.getSignedInState()?.token) {
      return;
    }
    this.storeAccount(account);
    if (Date.now() - startTime <= MAX_CLOCK_SYNC_LATENCY_MS) {
      await this.clock.syncWithServer(account.readAt);
    }
  }

  /** Publishes a response that holds the signed-in user's account, unless a later one is stored. */
  storeAccount(response: Account): void {
    const state = this.getSignedInState();
    if (state?.account.id !== response.id) {
      return;
    }
    this.cache.write(accountResource, response);
    const account = this.cache.read(accountResource) ?? response;
    const membershipIds = account.memberships.map(({ id }) => id);
    this.cache.deleteOtherScopes([ACCOUNT_SCOPE, ...membershipIds]);
    this.publishState({ token: state.token, account });
  }

  /** Screens call the switcher's `switchMembership`, which first checks who holds the phone. */
  async selectMembership(membershipId: string): Promise<void> {
    await this.saveSelection(this.getSignedInState()?.account, membershipId);
    const state = this.getSignedInState();
    if (state) {
      this.publishState(state);
    }
  }

  /** Holding the invite is what grants a staff membership, so this switch needs no other check. */
  async selectJoinedMembership({
    account,
    membershipId,
  }: JoinResult): Promise<void> {
    await this.saveSelection(account, membershipId);
    this.storeAccount(account);
  }

  /** Signs out at once, also offline. Queued registers stay on the phone. */
  signOut(status: SignedOutStatus = 'signedOut'): Promise<void> {
    // If the request fails, the server's token expires unused.
    signOut().catch(() => undefined);
    return this.endSession(status);
  }

  getSignedInState(): SignedInState | undefined {
    const state = this.state.get();
    return state.status === 'signedIn' ? state : undefined;
  }

  private saveSelection(
    account: Account | undefined,
    membershipId: string | undefined,
  ): Promise<void> {
    const role = account?.memberships.find(
      ({ id }) => id === membershipId,
    )?.role;
    return this.sessionFlag.save({ membershipId, role });
  }

  private publishState({ token, account }: Authentication): void {
    const selection = this.sessionFlag.get();
    // A child whose membership is merged or removed gets another learner's, never a parent's staff one.
    const membership =
      account.memberships.find(({ id }) => id === selection?.membershipId) ??
      account.memberships.find(({ role }) => role === selection?.role) ??
      account.memberships[0];
    setApiCredentials({ token, membershipId: membership?.id });
    if (
      selection?.role === 'learner' &&
      membership &&
      membership.role !== 'learner'
    ) {
      void this.signOut('expired');
      return;
    }
    this.state.set({ status: 'signedIn', token, account, membership });
  }

  private async endSession(status: SignedOutStatus): Promise<void> {
    setApiCredentials({});
    this.state.set({ status });
    this.cache.clear();
    await this.sessionFlag.save(null);
    await this.platform.keystore.removeItem(TOKEN_KEY);
  }
}
