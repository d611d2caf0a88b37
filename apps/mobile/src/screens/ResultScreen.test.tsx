import { ApiError } from '@pennant/shared';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/support/render-screen';
import { pressControl } from '../../test/support/press-control';
import { createSessionServer } from '../../test/support/render-session';
import { ResultScreen } from './ResultScreen';

const WORKTREE_STATE = {
  branch: 'fix-rounding',
  hasUncommittedChanges: true,
  unpushedCommitCount: 0,
  hasRemote: true,
  canOpenPullRequest: false,
};
const COMMITTED_STATE = { ...WORKTREE_STATE, hasUncommittedChanges: false, unpushedCommitCount: 1 };

function createFile(path, added, removed) {
  return { path, previousPath: null, changeType: 'modified', added, removed, isBinary: false };
}

const RESULT = {
  sessionId: 'session-1',
  files: [createFile('src/cart.ts', 2, 1), createFile('src/tax.ts', 9, 22)],
  testEvidence: null,
  findings: [
    {
      id: 'finding-1',
      sessionId: 'session-1',
      severity: 'warn',
      text: 'Refunds still round each line.',
      file: null,
    },
  ],
  skippedRequests: [],
  worktreeState: WORKTREE_STATE,
  pullRequestUrl: null,
};

async function renderResult(overrides = {}) {
  const { backend, server } = createSessionServer({ status: 'finished', autonomous: true });
  server.handle('getResult', () => ({ ...RESULT, ...overrides }));
  await renderScreen(ResultScreen, {
    backend,
    name: 'Result',
    params: { serverId: server.id, sessionId: 'session-1' },
  });
  await screen.findByText(/files changed/);
  return server;
}

test('shows the added and removed counts of each file', async () => {
  await renderResult();

  expect(screen.getByRole('button', { name: /cart/ })).toHaveTextContent('src/cart.ts+2 −1');
  expect(screen.getByRole('button', { name: /tax/ })).toHaveTextContent('src/tax.ts+9 −22');
});

test('shows the findings', async () => {
  await renderResult();

  expect(screen.getByText('Refunds still round each line.')).toBeOnTheScreen();
});

test('hides the grade when it is absent', async () => {
  await renderResult();

  expect(screen.queryByText('Grade')).toBeNull();
});

test('shows the test command that the grade rests on', async () => {
  await renderResult({
    grade: 'B',
    testEvidence: { command: 'npm test', outcome: 'passed', at: '2027-01-10T09:00:00.000Z' },
  });

  await pressControl('button', /Grade B/);

  expect(await screen.findByText('npm test')).toBeOnTheScreen();
});

test('lists the requests that the run skipped', async () => {
  await renderResult({
    skippedRequests: [{ id: 'permission-1', action: 'Publish the package', detail: 'npm publish' }],
  });

  expect(screen.getByText('npm publish')).toBeOnTheScreen();
});

test('mounts only the visible rows of 1,000 files', async () => {
  await renderResult({
    files: Array.from({ length: 1000 }, (_, index) => createFile(`src/file-${index}.ts`, 1, 0)),
  });

  expect(screen.getAllByText(/^src\/file-/).length).toBeLessThan(50);
});

test('loads the diff of a file when it is expanded', async () => {
  const server = await renderResult();
  const hunks = [{ oldStart: 41, newStart: 41, lines: ['+return total;'] }];
  server.handle('getFileDiff', ({ query }) => ({
    ...createFile(query.path, 1, 0),
    isTruncated: false,
    hunks,
  }));

  await pressControl('button', /cart/);

  expect(await screen.findByLabelText('Added line 41: return total;')).toBeOnTheScreen();
});

test('offers Push after a commit', async () => {
  const server = await renderResult();
  server.handle('commitChanges', () => ({ ...RESULT, worktreeState: COMMITTED_STATE }));

  await pressControl('button', 'Commit');
  await pressControl('button', 'Commit changes');

  expect(await screen.findByRole('button', { name: 'Push' })).toBeOnTheScreen();
});

test('offers View PR after opening a pull request', async () => {
  const worktreeState = { ...WORKTREE_STATE, hasUncommittedChanges: false, canOpenPullRequest: true };
  const server = await renderResult({ worktreeState });
  server.handle('openPullRequest', () => ({
    ...RESULT,
    worktreeState,
    pullRequestUrl: 'https://example.com/pull/1',
  }));

  await pressControl('button', 'Open PR');

  expect(await screen.findByRole('button', { name: 'View PR' })).toBeOnTheScreen();
});

test('reports a rejected push', async () => {
  const server = await renderResult({ worktreeState: COMMITTED_STATE });
  server.handle('pushBranch', () => {
    throw new ApiError('push_rejected', 'non-fast-forward');
  });

  await pressControl('button', 'Push');

  expect(await screen.findByText(/remote/i)).toBeOnTheScreen();
});
