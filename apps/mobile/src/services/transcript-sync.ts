import { MAX_EVENT_PAGE_COUNT, type EventPageQuery, type TranscriptEvent } from '@pennant/shared';

/** A transcript further behind than this many pages restarts from the newest page. */
const MAX_CATCH_UP_PAGE_COUNT = 5;

export type EventPageFetcher = (query: EventPageQuery) => Promise<TranscriptEvent[]>;

export function getFirstSeq(events: readonly TranscriptEvent[]): number {
  return events[0]?.seq ?? 1;
}

export function getLastSeq(events: readonly TranscriptEvent[]): number {
  return events[events.length - 1]?.seq ?? 0;
}

/**
 * Joins two ascending, gapless ranges. Returns `events` itself when `page` adds nothing, and null
 * when a `seq` is missing between the two.
 */
export function mergeEvents(events: TranscriptEvent[], page: TranscriptEvent[]): TranscriptEvent[] | null {
  if (page.length === 0) {
    return events;
  }
  if (events.length === 0) {
    return page;
  }
  const firstSeq = getFirstSeq(events);
  const lastSeq = getLastSeq(events);
  if (getFirstSeq(page) > lastSeq + 1 || getLastSeq(page) < firstSeq - 1) {
    return null;
  }
  const olderEvents = page.filter((event) => event.seq < firstSeq);
  const newerEvents = page.filter((event) => event.seq > lastSeq);
  return olderEvents.length + newerEvents.length === 0 ? events : olderEvents.concat(events, newerEvents);
}

/**
 * Returns the events after `lastEvent`. Returns null when there are too many, or when the server no
 * longer has `lastEvent`, as after a backup is restored.
 */
async function fetchEventsAfter(
  fetchPage: EventPageFetcher,
  lastEvent: TranscriptEvent,
): Promise<TranscriptEvent[] | null> {
  const [storedEvent, ...newEvents] = await fetchPage({
    after: lastEvent.seq - 1,
    limit: MAX_EVENT_PAGE_COUNT,
  });
  if (storedEvent?.at !== lastEvent.at) {
    return null;
  }
  // The server also limits a page by size, so only a page with nothing new proves the end.
  let page = newEvents;
  for (let pageCount = 1; page.length > 0; pageCount++) {
    if (pageCount === MAX_CATCH_UP_PAGE_COUNT) {
      return null;
    }
    page = await fetchPage({ after: getLastSeq(newEvents), limit: MAX_EVENT_PAGE_COUNT });
    newEvents.push(...page);
  }
  return newEvents;
}

/** Returns the cached events brought up to date, or only the newest page when they cannot be continued. */
export async function syncEvents(
  fetchPage: EventPageFetcher,
  getCachedEvents: () => TranscriptEvent[],
): Promise<TranscriptEvent[]> {
  const [lastEvent] = getCachedEvents().slice(-1);
  const newEvents = lastEvent && (await fetchEventsAfter(fetchPage, lastEvent));
  // The cache is read again because the socket can append during the requests.
  const mergedEvents = newEvents && mergeEvents(getCachedEvents(), newEvents);
  return mergedEvents ?? fetchPage({ limit: MAX_EVENT_PAGE_COUNT });
}
