import type { Machine, PermissionRequest, Question, Repo, Schedule, Session } from '@pennant/shared';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';

export function createMachine(overrides: Partial<Machine> = {}): Machine {
  return {
    id: 'studio-machine',
    hostname: 'studio',
    os: 'mac',
    online: true,
    wakeSupported: false,
    lastSeenAt: TIMESTAMP,
    networkInterfaces: [],
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    machineId: 'studio-machine',
    repo: '/home/dev/storefront',
    worktree: '/home/dev/pennant-worktrees/fix-rounding',
    branch: 'fix-rounding',
    agentType: 'claude',
    model: 'sonnet',
    modelName: 'Sonnet',
    launchSource: 'app',
    title: 'Fix checkout rounding',
    status: 'running',
    currentTask: null,
    isWaitingForCapacity: false,
    isInTerminal: false,
    acceptsFollowUp: true,
    isUnread: false,
    contextUsedPct: 46,
    gateEnabled: false,
    autonomous: false,
    planMode: false,
    spendUsd: 0.84,
    spendCapUsd: null,
    spendCapReached: false,
    unpricedModel: null,
    pendingPermissions: [],
    pendingQuestions: [],
    queuedMessageCount: 0,
    lastSeq: 0,
    startedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    endedAt: null,
    archivedAt: null,
    ...overrides,
  };
}

export function createPermission(overrides: Partial<PermissionRequest> = {}): PermissionRequest {
  return {
    id: 'permission-1',
    sessionId: 'session-1',
    toolCallId: null,
    actionKind: 'shell',
    action: 'Install a package',
    category: 'other',
    detail: 'npm install decimal.js',
    diffs: [],
    isTruncated: false,
    approvalReason: 'tier',
    canCreateAllowRule: false,
    status: 'pending',
    unconfirmedDecision: null,
    createdAt: TIMESTAMP,
    expiresAt: null,
    decidedAt: null,
    ...overrides,
  };
}

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'question-1',
    sessionId: 'session-1',
    text: 'What should happen to jobs that are already queued?',
    options: ['Finish them on the old worker', 'Move them to the new queue'],
    optionDescriptions: ['', ''],
    multiSelect: false,
    answer: null,
    status: 'pending',
    createdAt: TIMESTAMP,
    expiresAt: null,
    ...overrides,
  };
}

export function createRepo(overrides: Partial<Repo> = {}): Repo {
  const path = overrides.path ?? '/home/dev/storefront';
  return { path, name: 'storefront', branch: 'main', worktrees: [{ path, branch: 'main' }], ...overrides };
}

export function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: 'schedule-1',
    machineId: 'studio-machine',
    repo: '/home/dev/storefront',
    prompt: 'Update the dependencies',
    model: 'sonnet',
    agentType: 'claude',
    autonomous: true,
    runAt: '2099-01-01T09:00:00.000Z',
    recurrence: 'once',
    timeZone: 'UTC',
    status: 'pending',
    lastRun: null,
    ...overrides,
  };
}
