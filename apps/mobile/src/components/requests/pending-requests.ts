import type { PermissionRequest, Question, Session } from '@pennant/shared';

interface RequestContext {
  id: string;
  createdAt: string;
  serverId: string;
  machineName: string;
  session: Session;
}

export type PendingPermission = RequestContext & { type: 'permission'; permission: PermissionRequest };
export type PendingQuestion = RequestContext & { type: 'question'; question: Question };
export type PendingRequest = PendingPermission | PendingQuestion;

/** Returns the session's pending permission requests and questions, oldest first. */
export function listPendingRequests(
  session: Session,
  serverId: string,
  machineName: string,
): PendingRequest[] {
  const createContext = ({ id, createdAt }: PermissionRequest | Question): RequestContext => ({
    id,
    createdAt,
    serverId,
    machineName,
    session,
  });
  const requests: PendingRequest[] = [
    ...session.pendingPermissions.map((permission) => ({
      ...createContext(permission),
      type: 'permission' as const,
      permission,
    })),
    ...session.pendingQuestions.map((question) => ({
      ...createContext(question),
      type: 'question' as const,
      question,
    })),
  ];
  return requests.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
