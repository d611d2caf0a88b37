import {
  createEventRange,
  createEvents,
  draftAssistantText,
  draftShellEvent,
  draftSystemEvent,
  draftToolCall,
  draftToolResult,
} from '../../../test/fixtures/events';
import { createRowBuilder } from './transcript-rows';

function buildRows(drafts) {
  return createRowBuilder()(createEvents(drafts));
}

test('puts a call and its result in one row', () => {
  const rows = buildRows([draftToolCall('a', 'shell', 'npm test'), draftToolResult('a', '3 passed')]);

  expect(rows).toMatchObject([{ toolCalls: [{ call: { text: 'npm test' }, result: { text: '3 passed' } }] }]);
});

test('matches results that arrive out of order', () => {
  const rows = buildRows([
    draftToolCall('a', 'shell', 'slow'),
    draftToolCall('b', 'shell', 'fast'),
    draftToolResult('b', 'fast output'),
    draftToolResult('a', 'slow output'),
  ]);

  expect(rows.map((row) => row.toolCalls[0].result.text)).toEqual(['slow output', 'fast output']);
});

test('merges consecutive reads until another row intervenes', () => {
  const rows = buildRows([
    draftToolCall('a', 'read', 'cart.ts'),
    draftToolResult('a'),
    draftToolCall('b', 'read', 'tax.ts'),
    draftToolCall('c', 'edit', 'tax.ts'),
    draftToolCall('d', 'read', 'money.ts'),
  ]);

  expect(rows.map((row) => row.toolCalls.length)).toEqual([2, 1, 1]);
});

test('nests the events of a subagent under its call', () => {
  const rows = buildRows([
    draftToolCall('agent', 'subagent', 'Find the callers'),
    draftToolCall('a', 'search', 'sumLines', { parentToolCallId: 'agent' }),
    draftToolResult('a'),
    draftAssistantText('Two callers.', { parentToolCallId: 'agent' }),
    draftToolResult('agent', 'Done'),
  ]);

  expect(rows).toMatchObject([
    { toolCalls: [{ result: { text: 'Done' } }], nestedEvents: [{ seq: 2 }, { seq: 3 }, { seq: 4 }] },
  ]);
});

test('shows a subagent call at the top level while its parent is not loaded', () => {
  const rows = buildRows([draftToolCall('a', 'search', 'sumLines', { parentToolCallId: 'agent' })]);

  expect(rows).toMatchObject([{ type: 'tool' }]);
});

test('omits a result whose call is not loaded', () => {
  expect(buildRows([draftToolResult('a')])).toEqual([]);
});

test('records a permission decision on its call', () => {
  const rows = buildRows([
    draftToolCall('a', 'shell', 'git push -f'),
    draftSystemEvent('permission_denied', { toolCallId: 'a' }),
  ]);

  expect(rows[0].toolCalls[0].decision.payload.code).toBe('permission_denied');
});

test('adds no row for the approval of a loaded call', () => {
  const rows = buildRows([
    draftToolCall('a', 'shell', 'npm ci'),
    draftSystemEvent('permission_approved', { toolCallId: 'a' }),
  ]);

  expect(rows.map((row) => row.type)).toEqual(['tool']);
});

test('groups interleaved shell events by run', () => {
  const rows = buildRows([
    draftShellEvent('one', 'command', 'ls'),
    draftShellEvent('two', 'command', 'pwd'),
    draftShellEvent('one', 'output', 'README.md'),
  ]);

  expect(rows.map((row) => row.events.map((event) => event.text))).toEqual([['ls', 'README.md'], ['pwd']]);
});

test('replaces only the row that an appended event changes', () => {
  const events = createEvents([
    draftAssistantText('Running the tests.'),
    draftToolCall('a', 'shell', 'npm test'),
    draftToolCall('b', 'shell', 'npm run lint'),
    draftToolResult('a'),
  ]);
  const buildIncrementally = createRowBuilder();

  const previousRows = buildIncrementally(events.slice(0, 3));
  const rows = buildIncrementally(events);

  expect(rows.map((row, index) => row === previousRows[index])).toEqual([true, false, true]);
});

test('rebuilds the rows when an older page is prepended', () => {
  const events = createEventRange(1, 4);
  const buildIncrementally = createRowBuilder();

  buildIncrementally(events.slice(2));

  expect(buildIncrementally(events).map((row) => row.event.seq)).toEqual([1, 2, 3, 4]);
});
