const RETRY_DELAY_MS = 5000;

type WriteTask = () => Promise<void>;

/**
 * Runs one document's writes in order, skipping any that a newer one has superseded. A write
 * starts without a timer, because Android stops timers while the screen is locked.
 */
export class WriteQueue {
  private pendingTask: WriteTask | undefined;
  private activeDrain: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private writtenCallbacks: (() => void)[] = [];

  constructor(private readonly onResult: (hasFailed: boolean) => void) {}

  enqueueTask(task: WriteTask): void {
    this.pendingTask = task;
    this.flushTasks();
  }

  /** Starts the pending write, which may be one that failed before. */
  flushTasks(): void {
    clearTimeout(this.retryTimer);
    if (this.pendingTask) this.activeDrain ??= this.drainTasks();
  }

  /** Resolves once everything enqueued so far is stored, however many retries that takes. */
  waitUntilWritten(): Promise<void> {
    if (!this.pendingTask) return Promise.resolve();
    return new Promise((resolve) => this.writtenCallbacks.push(resolve));
  }

  /** Drops the pending write, and waits for the one in progress. */
  async cancelTasks(): Promise<void> {
    this.pendingTask = undefined;
    this.writtenCallbacks = [];
    await this.activeDrain;
    clearTimeout(this.retryTimer);
  }

  private async drainTasks() {
    try {
      while (this.pendingTask) {
        const task: WriteTask = this.pendingTask;
        await task();
        if (this.pendingTask === task) this.pendingTask = undefined;
      }
      this.writtenCallbacks.splice(0).forEach((resolve) => resolve());
    } catch {
      this.retryTimer = setTimeout(() => this.flushTasks(), RETRY_DELAY_MS);
    }
    this.activeDrain = undefined;
    this.onResult(this.pendingTask !== undefined);
  }
}
