import type { DeepLinks } from '../../src/platform/device';

export interface FakeDeepLinks extends DeepLinks {
  /** Delivers `url` to the running app. */
  openUrl(url: string): void;
}

export function createFakeDeepLinks(initialUrl: string | null = null): FakeDeepLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
