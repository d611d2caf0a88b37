import { addAbortListener } from 'node:events';

/** Settles as `promise` does, or rejects with the abort reason when `signal` aborts first. */
export function raceWithSignal<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const abortListener = addAbortListener(signal, () => reject(signal.reason));
    void promise.then(resolve, reject).finally(() => abortListener[Symbol.dispose]());
  });
}
