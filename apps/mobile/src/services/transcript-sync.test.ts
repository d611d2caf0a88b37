import { createEventRange } from '../../test/fixtures/events';
import { mergeEvents, syncEvents } from './transcript-sync';

function createPageFetcher(storedEvents, pageSize = 200) {
  return async ({ after }) =>
    after === undefined ? storedEvents.slice(-pageSize) : storedEvents.slice(after, after + pageSize);
}

describe('mergeEvents', () => {
  test('appends an adjacent newer page', () => {
    expect(mergeEvents(createEventRange(1, 3), createEventRange(4, 5))).toEqual(createEventRange(1, 5));
  });

  test('prepends an adjacent older page', () => {
    expect(mergeEvents(createEventRange(4, 5), createEventRange(1, 3))).toEqual(createEventRange(1, 5));
  });

  test('keeps one copy of each event of an overlapping page', () => {
    expect(mergeEvents(createEventRange(3, 4), createEventRange(1, 6))).toEqual(createEventRange(1, 6));
  });

  test('returns the same array when a replay adds nothing', () => {
    const events = createEventRange(1, 2000);

    expect(mergeEvents(events, createEventRange(1801, 2000))).toBe(events);
  });

  test.each([
    ['newer', createEventRange(7, 8)],
    ['older', createEventRange(1, 2)],
  ])('returns null when a seq is missing next to the %s page', (_direction, page) => {
    expect(mergeEvents(createEventRange(4, 5), page)).toBeNull();
  });
});

describe('syncEvents', () => {
  test('returns only the newest page when nothing is cached', async () => {
    const fetchPage = createPageFetcher(createEventRange(1, 1000));

    expect(await syncEvents(fetchPage, () => [])).toEqual(createEventRange(801, 1000));
  });

  test('continues past a page that the size limit shortened', async () => {
    const fetchPage = createPageFetcher(createEventRange(1, 20), 4);

    expect(await syncEvents(fetchPage, () => createEventRange(1, 10))).toEqual(createEventRange(1, 20));
  });

  test('restarts from the newest page when the cache is far behind', async () => {
    const fetchPage = createPageFetcher(createEventRange(1, 5000));

    expect(await syncEvents(fetchPage, () => createEventRange(1, 10))).toEqual(createEventRange(4801, 5000));
  });

  test('replaces the cache when the server has reused its seq values for other events', async () => {
    const storedEvents = createEventRange(1, 5).map((event) => ({
      ...event,
      at: '2027-02-01T00:00:00.000Z',
    }));

    expect(await syncEvents(createPageFetcher(storedEvents), () => createEventRange(1, 3))).toEqual(
      storedEvents,
    );
  });
});
