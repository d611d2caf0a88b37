export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function createTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Owns every timer of the demo, so that leaving it stops them all. */
export class DemoClock {
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private isDisposed = false;

  /** Never resolves once the clock is disposed or `signal` is aborted, which ends the awaiting function. */
  wait(durationMs: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      if (this.isDisposed) {
        return;
      }
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        if (!signal?.aborted) {
          resolve();
        }
      }, durationMs);
      this.timers.add(timer);
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
  }
}
