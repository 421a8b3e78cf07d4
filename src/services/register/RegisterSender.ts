import { createObservable } from '../../utils/observable';
import { getMembershipHeaders } from '../apiClient';
import { getRefusal } from '../apiErrors';
import { type MergedRegister, saveMarks } from '../generated';
import type { QueuedRegister, RegisterQueue } from './RegisterQueue';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const QUICK_SEND_TIMEOUT_MS = 1_500;
const REJECTION_STATUSES = [403, 404, 422];

/** `failed` concerns one register. After `unreachable`, the others would fail as well. */
type SendResult = 'confirmed' | 'rejected' | 'failed' | 'unreachable';

/** Sends the queue one register at a time while it is started, and retries with backoff. */
export class RegisterSender {
  /** Whether a send has failed or is slow. It stays false through a quick online save. */
  readonly isDelayed = createObservable(false);
  /** The last flush that the server confirmed any register in. */
  readonly lastDelivery = createObservable<
    { registerCount: number } | undefined
  >(undefined);

  private abortController: AbortController | undefined;
  private lastFlush = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;

  constructor(
    private readonly queue: RegisterQueue,
    private readonly deviceId: string,
    private readonly confirmRegister: (
      sent: QueuedRegister,
      merged: MergedRegister,
    ) => void,
  ) {}

  start(): Promise<void> {
    this.abortController ??= new AbortController();
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    return this.flushQueue();
  }

  /** Aborts the request in flight. Its register stays queued, and resending it is harmless. */
  stop(): void {
    this.abortController?.abort();
    this.abortController = undefined;
    clearTimeout(this.retryTimer);
  }

  /** Tries each waiting register once, after any flush in progress. It never rejects. */
  flushQueue(): Promise<void> {
    const signal = this.abortController?.signal;
    if (signal) {
      this.lastFlush = this.lastFlush.then(() =>
        this.sendWaitingRegisters(signal),
      );
    }
    return this.lastFlush;
  }

  private async sendWaitingRegisters(signal: AbortSignal): Promise<void> {
    clearTimeout(this.retryTimer);
    const delayTimer = setTimeout(
      () => this.isDelayed.set(true),
      QUICK_SEND_TIMEOUT_MS,
    );
    const results: SendResult[] = [];
    for (const register of this.queue.registers.get()) {
      if (register.rejectionCode === null && !results.includes('unreachable')) {
        // Only a write to SQLite can throw here.
        results.push(
          await this.sendRegister(register, signal).catch(
            () => 'failed' as const,
          ),
        );
      }
    }
    clearTimeout(delayTimer);

    const needsRetry =
      results.includes('failed') || results.includes('unreachable');
    this.isDelayed.set(needsRetry);
    if (!needsRetry) {
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (!signal.aborted) {
      this.retryTimer = setTimeout(
        () => void this.flushQueue(),
        this.retryDelayMs,
      );
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    const registerCount = results.filter(
      result => result === 'confirmed',
    ).length;
    if (registerCount > 0) {
      this.lastDelivery.set({ registerCount });
    }
  }

  private async sendRegister(
    register: QueuedRegister,
    signal: AbortSignal,
  ): Promise<SendResult> {
    const marks = register.marks.map(
      ({ learnerId, status, clientUpdatedAt }) => ({
        learnerId,
        status,
        clientUpdatedAt,
      }),
    );
    try {
      const { data } = await saveMarks({
        path: { classId: register.classId, date: register.date },
        headers: getMembershipHeaders(register.membershipId),
        body: { deviceId: this.deviceId, marks },
        signal,
      });
      this.confirmRegister(register, data);
      return 'confirmed';
    } catch (error) {
      const refusal = getRefusal(error);
      if (refusal && REJECTION_STATUSES.includes(refusal.status)) {
        this.queue.setRejectionCode(register, refusal.code);
        return 'rejected';
      }
      return refusal && refusal.status >= 500 ? 'failed' : 'unreachable';
    }
  }
}
