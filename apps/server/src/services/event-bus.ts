import type { EventEmitter } from 'node:events';

import type { PermissionRequest, Question, Session, TranscriptDelta, TranscriptEvent } from '@pennant/shared';

interface ServerEvents {
  sessionChanged: [session: Session];
  /** The event as clients receive it, already truncated to the inline limit. */
  transcriptEventStored: [event: TranscriptEvent];
  transcriptDelta: [delta: TranscriptDelta];
  permissionChanged: [permission: PermissionRequest];
  questionChanged: [question: Question];
  /** A token of this device was deleted or replaced by this process. */
  tokenRevoked: [deviceId: string];
}

/** Services emit after their transaction commits. Listeners run synchronously and must not throw. */
export type EventBus = EventEmitter<ServerEvents>;
