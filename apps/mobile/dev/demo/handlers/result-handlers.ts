import { ApiError, calculateGrade, type RunResult } from '@pennant/shared';

import type { DemoSession } from '../sessions/demo-session';
import type { DemoHandlers } from './handler-types';

function getResult({
  id,
  diffs,
  findings,
  testEvidence,
  permissions,
  gitState,
  fields,
}: DemoSession): RunResult {
  return {
    sessionId: id,
    files: diffs.map(({ path, added, removed, isBinary, hunks }) => {
      const changeType = hunks[0]?.oldStart === 0 ? 'added' : 'modified';
      return { path, previousPath: null, changeType, added, removed, isBinary };
    }),
    grade: calculateGrade(testEvidence, findings),
    testEvidence,
    findings,
    skippedRequests: permissions.filter(({ status }) => status === 'expired'),
    worktreeState: { ...gitState, branch: fields.branch, hasRemote: true, canOpenPullRequest: false },
    pullRequestUrl: null,
  };
}

export const resultHandlers = {
  getResult: (server, { params }) => getResult(server.getAgent(params.id).session),
  getFileDiff: (server, { params, query }) => {
    const diff = server.getAgent(params.id).session.diffs.find(({ path }) => path === query.path);
    if (!diff) {
      throw new ApiError('not_found', `path ${query.path} is not a changed file of session ${params.id}`);
    }
    return diff;
  },
  commitChanges: (server, { params }) => {
    const { session } = server.getAgent(params.id);
    if (!session.gitState.hasUncommittedChanges) {
      throw new ApiError('nothing_to_commit', `session ${params.id} has no uncommitted change`);
    }
    session.gitState.hasUncommittedChanges = false;
    session.gitState.unpushedCommitCount += 1;
    return getResult(session);
  },
  pushBranch: (server, { params }) => {
    const { session } = server.getAgent(params.id);
    session.gitState.unpushedCommitCount = 0;
    return getResult(session);
  },
  openPullRequest: () => {
    throw new ApiError('program_not_installed', 'gh is not installed on a demo machine');
  },
} satisfies Partial<DemoHandlers>;
