import {
  createEvents,
  draftSystemEvent,
  draftToolCall,
  draftToolResult,
} from '../../../test/fixtures/events';
import { findLastInterruptionSeq, getToolDurationMs, getToolStatus } from './tool-status';
import { createRowBuilder } from './transcript-rows';

const CALL = draftToolCall('a', 'shell', 'npm test');

test.each([
  ['running', [CALL]],
  ['succeeded', [CALL, draftToolResult('a')]],
  ['failed', [CALL, draftToolResult('a', '', { isError: true })]],
  [
    'denied',
    [
      CALL,
      draftSystemEvent('permission_denied', { toolCallId: 'a' }),
      draftToolResult('a', '', { isError: true }),
    ],
  ],
  ['unfinished', [CALL, draftSystemEvent('server_restarted')]],
])('reports a call as %s', (expectedStatus, drafts) => {
  const rows = createRowBuilder()(createEvents(drafts));
  const activity = { runningAfterSeq: findLastInterruptionSeq(rows), waitingToolCallIds: [] };

  expect(getToolStatus(rows[0].toolCalls, activity)).toBe(expectedStatus);
});

test('measures the duration from the approval', () => {
  const [row] = createRowBuilder()(
    createEvents([CALL, draftSystemEvent('permission_approved', { toolCallId: 'a' }), draftToolResult('a')]),
  );

  expect(getToolDurationMs(row.toolCalls[0])).toBe(1000);
});
