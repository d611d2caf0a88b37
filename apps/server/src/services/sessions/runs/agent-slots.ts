/** Bounds the number of agent processes. Launches get a slot in order, and idle agents yield theirs. */
export class AgentSlots {
  private usedSlotCount = 0;
  private readonly waiters = new Set<() => void>();
  private readonly idleHolders = new Set<() => void>();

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
      this.evictIdleHolder();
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

  /** Calls `evict` when a launch needs the slot. Returns a function that withdraws the offer. */
  offerSlot(evict: () => void): () => void {
    this.idleHolders.add(evict);
    if (this.waiters.size > 0) {
      this.evictIdleHolder();
    }
    return () => this.idleHolders.delete(evict);
  }

  private evictIdleHolder(): void {
    const [evictLongestIdle] = this.idleHolders;
    if (evictLongestIdle) {
      this.idleHolders.delete(evictLongestIdle);
      evictLongestIdle();
    }
  }
}
