import { ApiError } from '@/api/ApiError';
import { TaskQueue } from '@/store/storage/TaskQueue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
export function calculateRetryDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs a task one at a time. While enabled, it repeats after a failure and at `intervalMs`. */
export class RetryingTask {
  private readonly queue = new TaskQueue();
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly intervalMs?: number,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    clearTimeout(this.timer);
    this.requestRun();
  }

  /** Settles with a run that starts after this call. Simultaneous callers share that run. */
  run(): Promise<void> {
    this.queuedRun ??= this.queue.run(() => {
      this.queuedRun = null;
      return this.runOnce();
    });
    return this.queuedRun;
  }

  get isBackingOff(): boolean {
    return this.failureCount > 0;
  }

  /** Starts a run if the task is enabled. Its failure only schedules the retry. */
  requestRun(): void {
    if (this.isEnabled) this.run().catch(() => undefined);
  }

  private async runOnce(): Promise<void> {
    clearTimeout(this.timer);
    try {
      await this.task();
      this.failureCount = 0;
      if (this.intervalMs) this.scheduleRun(this.intervalMs);
    } catch (error) {
      this.failureCount += 1;
      const retryAfterSeconds = (error instanceof ApiError && error.retryAfterSeconds) || 0;
      this.scheduleRun(Math.max(calculateRetryDelay(this.failureCount), retryAfterSeconds * 1000));
      throw error;
    }
  }

  private scheduleRun(delayMs: number): void {
    if (this.isEnabled) this.timer = setTimeout(() => this.requestRun(), delayMs);
  }
}
