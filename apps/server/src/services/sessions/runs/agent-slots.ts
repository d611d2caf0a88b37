/** Bounds the number of agent processes. Launches get a slot in order, and idle agents are evicted. */
export class AgentSlots {
  private usedSlotCount = 0;
  private readonly waiters = new Set<() => void>();
  private readonly evictionCallbacks = new Set<() => void>();

  constructor(private readonly slotCount: number) {}

  hasFreeSlot(): boolean {
    return this.usedSlotCount < this.slotCount;
  }

  /** Rejects, without taking a slot, when `signal` aborts first. */
  async acquireSlot(signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    if (this.hasFreeSlot()) {
      this.usedSlotCount += 1;
      return;
    }
    await new Promise<void>((resolve, reject) => {
      this.waiters.add(resolve);
      signal.addEventListener('abort', () => {
        this.waiters.delete(resolve);
        reject(signal.reason);
      });
      this.evictIdleRun();
    });
  }

  releaseSlot(): void {
    const [nextWaiter] = this.waiters;
    if (nextWaiter) {
      this.waiters.delete(nextWaiter);
      nextWaiter();
    } else {
      this.usedSlotCount -= 1;
    }
  }

  /** Calls `evict` when a launch needs the slot. Returns a function that unregisters it. */
  registerIdleRun(evict: () => void): () => void {
    this.evictionCallbacks.add(evict);
    if (this.waiters.size > 0) {
      this.evictIdleRun();
    }
    return () => this.evictionCallbacks.delete(evict);
  }

  private evictIdleRun(): void {
    const [evictLongestIdle] = this.evictionCallbacks;
    if (evictLongestIdle) {
      this.evictionCallbacks.delete(evictLongestIdle);
      evictLongestIdle();
    }
  }
}
