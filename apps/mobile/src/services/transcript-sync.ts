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

/** Returns the events after `lastSeq`, or only the newest page when `lastSeq` is 0 or far behind. */
export async function fetchNewEvents(
  fetchPage: EventPageFetcher,
  lastSeq: number,
): Promise<TranscriptEvent[]> {
  if (lastSeq > 0) {
    const newEvents: TranscriptEvent[] = [];
    // The server also limits a page by size, so only an empty page proves the end.
    for (let pageIndex = 0; pageIndex < MAX_CATCH_UP_PAGE_COUNT; pageIndex++) {
      const page = await fetchPage({ after: lastSeq + newEvents.length, limit: MAX_EVENT_PAGE_COUNT });
      if (page.length === 0) {
        return newEvents;
      }
      newEvents.push(...page);
    }
  }
  return fetchPage({ limit: MAX_EVENT_PAGE_COUNT });
}
