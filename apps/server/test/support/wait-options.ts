/** For `vi.waitFor` and `vi.waitUntil`, whose default timeout of one second is too short for a real agent. */
export const WAIT_OPTIONS = { timeout: 45_000, interval: 20 };
