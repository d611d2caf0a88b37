import type { KeyValueStorage } from '../platform/storage';
import type { RequestError } from '../services/request-error';
import { createPersistedStore, omitKey } from './create-persisted-store';

const POLL_INTERVAL_MS = 5_000;
const BACKOFF_POLL_INTERVAL_MS = 30_000;
const BACKOFF_FAILURE_COUNT = 3;

interface PollOutcome {
  error: RequestError | null;
  consecutiveFailureCount: number;
}

interface ReachabilityState {
  /** A server has no entry until its first poll ends. */
  pollOutcomes: Record<string, PollOutcome>;
  lastSeenTimes: Record<string, string>;
}

export interface Reachability {
  status: 'unknown' | 'reachable' | 'unreachable';
  error: RequestError | null;
  /** Null while reachable, so that a successful poll changes nothing for a subscriber. */
  lastSeenAt: string | null;
}

export function createReachabilityStore(storage: KeyValueStorage) {
  return createPersistedStore<ReachabilityState>({
    name: 'reachability',
    storage,
    initialState: { pollOutcomes: {}, lastSeenTimes: {} },
    selectStoredState: ({ lastSeenTimes }) => ({ lastSeenTimes }),
  });
}

export type ReachabilityStore = ReturnType<typeof createReachabilityStore>;

export function selectReachability(state: ReachabilityState, serverId: string): Reachability {
  const outcome = state.pollOutcomes[serverId];
  const lastSeenAt = state.lastSeenTimes[serverId] ?? null;
  if (!outcome) return { status: 'unknown', error: null, lastSeenAt };
  if (outcome.error) return { status: 'unreachable', error: outcome.error, lastSeenAt };
  return { status: 'reachable', error: null, lastSeenAt: null };
}

export function selectPollIntervalMs(state: ReachabilityState, serverId: string): number {
  const failureCount = state.pollOutcomes[serverId]?.consecutiveFailureCount ?? 0;
  return failureCount >= BACKOFF_FAILURE_COUNT ? BACKOFF_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

export function recordPollSuccess(store: ReachabilityStore, serverId: string): void {
  store.setState(({ pollOutcomes, lastSeenTimes }) => ({
    pollOutcomes: { ...pollOutcomes, [serverId]: { error: null, consecutiveFailureCount: 0 } },
    lastSeenTimes: { ...lastSeenTimes, [serverId]: new Date().toISOString() },
  }));
}

export function recordPollFailure(store: ReachabilityStore, serverId: string, error: RequestError): void {
  store.setState(({ pollOutcomes }) => {
    const consecutiveFailureCount = (pollOutcomes[serverId]?.consecutiveFailureCount ?? 0) + 1;
    return { pollOutcomes: { ...pollOutcomes, [serverId]: { error, consecutiveFailureCount } } };
  });
}

export function deleteReachability(store: ReachabilityStore, serverId: string): void {
  store.setState(({ pollOutcomes, lastSeenTimes }) => ({
    pollOutcomes: omitKey(pollOutcomes, serverId),
    lastSeenTimes: omitKey(lastSeenTimes, serverId),
  }));
}
