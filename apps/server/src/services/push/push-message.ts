import type { ActionCategory, PermissionRequest, PushPayload, PushType } from '@pennant/shared';

import { summarizeAction } from './summarize-action';

/** How long a push service keeps a message for a device that is offline. */
export const PUSH_LIFETIME_SECONDS = 24 * 60 * 60;

/** An event to notify about, before the rules of a transport are applied to it. */
export type PushMessage = Pick<PushPayload, 'notificationId' | 'sessionId' | 'requestId'> &
  ({ type: 'permission'; permission: PermissionRequest } | { type: Exclude<PushType, 'permission'> });

interface PayloadOptions {
  machineId: string;
  machineName: string;
  /** False when a third party can read the payload. */
  isConfidential: boolean;
  /** Values to mask wherever they occur. */
  knownSecrets: string[];
}

// A session's title and a question's text derive from the prompt, so no notification shows them.
const TEXT_BY_TYPE: Record<Exclude<PushType, 'permission' | 'removal'>, { title: string; body: string }> = {
  question: { title: 'Question', body: 'The agent is waiting for your answer.' },
  finished: { title: 'Run finished', body: 'The result is ready to review.' },
  failed: { title: 'Run failed', body: 'Open the session to see why.' },
  spend_cap: { title: 'Cap reached', body: 'The run now asks before every action.' },
  reply: { title: 'New reply', body: 'The agent answered your message.' },
  test: { title: 'Test', body: 'Notifications from this server reach this phone.' },
};

const REQUEST_BY_CATEGORY: Record<ActionCategory, string> = {
  read: 'asks to read',
  edit: 'asks to edit',
  git: 'asks to run git',
  build: 'asks to build',
  credential: 'asks to use credentials',
  force_push: 'asks to force-push',
  irreversible: 'asks to do something irreversible',
  other: 'asks for permission',
};

function createPermissionContent(permission: PermissionRequest, options: PayloadOptions) {
  const request =
    permission.actionKind === 'plan' ? 'has a plan to approve' : REQUEST_BY_CATEGORY[permission.category];
  const summary = options.isConfidential ? summarizeAction(permission, options.knownSecrets) : null;
  return {
    title: `${options.machineName} ${request}`,
    body: summary?.text ?? 'Open the request to see the details.',
    showsWholeAction: summary?.isWhole ?? false,
  };
}

function createContent(message: PushMessage, options: PayloadOptions) {
  if (message.type === 'permission') {
    return createPermissionContent(message.permission, options);
  }
  if (message.type === 'removal') {
    return { title: '', body: '', showsWholeAction: false };
  }
  const { title, body } = TEXT_BY_TYPE[message.type];
  return { title: `${title} on ${options.machineName}`, body, showsWholeAction: false };
}

export function createPushPayload(message: PushMessage, options: PayloadOptions): PushPayload {
  const { type, notificationId, sessionId, requestId } = message;
  const { machineId, machineName } = options;
  return {
    type,
    notificationId,
    machineId,
    machineName,
    sessionId,
    requestId,
    ...createContent(message, options),
  };
}
