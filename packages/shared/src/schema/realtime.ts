import type { ErrorBody } from './error';
import type { PermissionRequest } from './permission';
import type { Question } from './question';
import type { Session } from './session';
import type {
  TerminalAttach,
  TerminalData,
  TerminalExit,
  TerminalInput,
  TerminalReference,
  TerminalResize,
} from './terminal';
import type { TranscriptDelta, TranscriptEvent } from './transcript';

type Acknowledge<Result> = (response: Result | ErrorBody) => void;

export interface ServerToClientEvents {
  /** These three go to every socket. */
  session: (session: Session) => void;
  permission: (permission: PermissionRequest) => void;
  question: (question: Question) => void;
  /** These two go to the sockets subscribed to the session. */
  transcript: (event: TranscriptEvent) => void;
  'transcript:delta': (delta: TranscriptDelta) => void;
  /** The client calls `acknowledge` once it has processed the chunk, which is the flow control. */
  'terminal:data': (chunk: TerminalData, acknowledge: () => void) => void;
  'terminal:exit': (exit: TerminalExit) => void;
}

export interface ClientToServerEvents {
  'session:subscribe': (
    request: { sessionId: string },
    acknowledge?: Acknowledge<{ lastSeq: number }>,
  ) => void;
  'session:unsubscribe': (request: { sessionId: string }) => void;
  /** The first `terminal:data` after the acknowledgement is a snapshot. */
  'terminal:attach': (request: TerminalAttach, acknowledge: Acknowledge<TerminalReference>) => void;
  'terminal:detach': (request: TerminalReference) => void;
  'terminal:input': (request: TerminalInput) => void;
  'terminal:resize': (request: TerminalResize) => void;
}
