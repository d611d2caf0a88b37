import {
  ACTIVE_SESSION_STATUSES,
  type FileDiff,
  type Finding,
  isSpendCapReached,
  type PermissionRequest,
  type Question,
  type QueuedMessage,
  type Session,
  type SystemPayload,
  type TestEvidence,
  type TranscriptEvent,
  type TranscriptEventDraft,
} from '@pennant/shared';

import { createTimestamp } from '../demo-clock';
import { createId, type DemoState } from '../demo-state';

type DerivedField =
  'spendCapReached' | 'pendingPermissions' | 'pendingQuestions' | 'queuedMessageCount' | 'lastSeq';

/** `spendCapUsd` is this session's own cap, or null to follow the server's. */
export type SessionFields = Omit<Session, DerivedField>;

/** The stored data of one demo session. Every change is sent to the connected sockets. */
export class DemoSession {
  readonly events: TranscriptEvent[] = [];
  readonly permissions: PermissionRequest[] = [];
  readonly questions: Question[] = [];
  readonly queuedMessages: QueuedMessage[] = [];
  readonly findings: Finding[] = [];
  readonly diffs: FileDiff[] = [];
  readonly gitState = { hasUncommittedChanges: false, unpushedCommitCount: 0 };
  testEvidence: TestEvidence | null = null;
  /** Negative while a sample session's history is written, to date it in the past. */
  timeOffsetMs = 0;

  constructor(
    readonly state: DemoState,
    readonly fields: SessionFields,
  ) {}

  get id(): string {
    return this.fields.id;
  }

  get isActive(): boolean {
    return ACTIVE_SESSION_STATUSES.includes(this.fields.status);
  }

  getTimestamp(): string {
    return createTimestamp(this.timeOffsetMs);
  }

  toSession(): Session {
    const spendCapUsd = this.fields.spendCapUsd ?? this.state.policy.spendCapUsd;
    return {
      ...this.fields,
      spendCapUsd,
      spendCapReached: isSpendCapReached({ spendUsd: this.fields.spendUsd, spendCapUsd }),
      pendingPermissions: this.permissions.filter((permission) => permission.status === 'pending'),
      pendingQuestions: this.questions.filter((question) => question.status === 'pending'),
      queuedMessageCount: this.queuedMessages.length,
      lastSeq: this.events.length,
    };
  }

  update(changes: Partial<SessionFields> = {}): Session {
    Object.assign(this.fields, changes, { updatedAt: this.getTimestamp() });
    const session = this.toSession();
    this.state.eventHub.broadcast('session', session);
    return session;
  }

  appendEvent(draft: TranscriptEventDraft): void {
    const seq = this.events.length + 1;
    const event = { ...draft, id: createId('event'), sessionId: this.id, seq, at: this.getTimestamp() };
    this.events.push(event);
    this.state.eventHub.sendToSubscribers('transcript', event);
  }

  appendSystemEvent(text: string, payload: SystemPayload): void {
    this.appendEvent({ kind: 'system', text, payload });
  }
}
