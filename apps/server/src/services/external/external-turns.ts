import type { ExternalProcess } from '../../db/schema/external-sessions';
import type { TurnOutcome } from '../agents/agent-event';
import { raceWithSignal } from '../race-with-signal';
import { isSessionActive } from '../sessions/session-store';
import { readProcessState } from './claude-files';
import type { ExternalDependencies } from './external-dependencies';

/** A tool waits this long for the turn's snapshot. Any longer, and its hook would time out unchecked. */
const SNAPSHOT_TIMEOUT_MS = 5000;
/** How long the process can be idle before the hook call that ends its turn counts as missed. */
const MISSED_HOOK_TIMEOUT_MS = 3000;

/** Keeps a session's status and result in step with the turns of the process in its terminal. */
export class ExternalTurns {
  /** When the server last saw evidence of a running turn. */
  private lastActiveAtMs = 0;
  private snapshot: Promise<void> = Promise.resolve();

  constructor(
    private readonly dependencies: ExternalDependencies,
    private readonly session: { id: string; worktree: string },
    private readonly externalProcess: ExternalProcess,
  ) {}

  get isTurnRunning(): boolean {
    return isSessionActive(this.dependencies.sessions.getRow(this.session.id));
  }

  startTurn(): void {
    const { publisher, sessions, lifecycle, changeTracker } = this.dependencies;
    this.lastActiveAtMs = Date.now();
    if (this.isTurnRunning) {
      return;
    }
    this.snapshot = changeTracker.recordTurnStart(this.session);
    publisher.runTransaction(() => {
      lifecycle.activateSession(this.session.id, 'running');
      sessions.updateSession(this.session.id, { acceptsFollowUp: true, isUnread: false });
    });
  }

  /** No hook call ends a turn while the server is down, or one whose prompt another hook blocks. */
  hasMissedTurnEnd(): boolean {
    const state = readProcessState(this.externalProcess);
    return (
      state?.status === 'idle' &&
      Date.now() - Math.max(state.statusUpdatedAt, this.lastActiveAtMs) > MISSED_HOOK_TIMEOUT_MS
    );
  }

  /** Changes that precede the snapshot would be missing from the result. */
  async waitForSnapshot(): Promise<void> {
    await raceWithSignal(this.snapshot, AbortSignal.timeout(SNAPSHOT_TIMEOUT_MS)).catch(() => {});
  }

  endTurn(outcome: TurnOutcome): void {
    const { publisher, sessions, lifecycle, changeTracker } = this.dependencies;
    const { id } = this.session;
    void changeTracker.recordTurnEnd(this.session);
    publisher.runTransaction(() => {
      lifecycle.endTurn(id, outcome);
      sessions.updateSession(id, {
        // A queued message leaves the status `running`, but here it may wait long for its turn.
        ...(this.isTurnRunning && { status: 'idle', currentTask: null }),
        acceptsFollowUp: this.externalProcess.tmuxPane !== null,
      });
    });
  }
}
