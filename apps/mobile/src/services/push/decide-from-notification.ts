import { type PermissionDecision, permissionRequestSchema, type PushPayload } from '@pennant/shared';

import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../error-message';
import { hasErrorCode, RequestError } from '../request-error';
import type { PushDependencies } from './push-dependencies';
import { withTimeout } from './with-timeout';

/** iOS suspends the app after 25 seconds, and a failure must be reported before then. */
const DECISION_TIMEOUT_MS = 20_000;

type Notice = Pick<PushPayload, 'title' | 'body'>;

function createNotice(name: 'unknownServer' | 'appLocked' | 'reviewRequired', machineName: string): Notice {
  return {
    title: i18n.t(`push:results.${name}.title`),
    body: i18n.t(`push:results.${name}.body`, { machineName }),
  };
}

function createErrorNotice(error: unknown, decision: PermissionDecision, machineName: string): Notice {
  if (hasErrorCode(error, 'already_decided')) {
    const status = permissionRequestSchema.safeParse(error.details.permission).data?.status ?? 'pending';
    return {
      title: i18n.t('push:results.alreadyHandled.title'),
      body: i18n.t(`push:results.alreadyHandled.${status}`, { machineName }),
    };
  }
  // A request whose response was lost may have taken effect, so this does not say that it failed.
  return {
    title: i18n.t(`push:results.unconfirmed.${decision}`, { machineName }),
    body: i18n.t('push:results.unconfirmed.body', { reason: getErrorMessage(error) }),
  };
}

/** Resolves to null when the server accepted the decision. */
async function sendDecision(
  { findServerByMachineId, request, isAppLockEnabled }: PushDependencies,
  decision: PermissionDecision,
  payload: PushPayload & { requestId: string },
): Promise<Notice | null> {
  const { machineId, machineName, requestId } = payload;
  const server = findServerByMachineId(machineId);
  if (!server) return createNotice('unknownServer', machineName);

  const params = { id: requestId };
  if (decision === 'approve') {
    if (isAppLockEnabled()) return createNotice('appLocked', machineName);
    if (!payload.showsWholeAction) return createNotice('reviewRequired', machineName);
    // A relay could show a harmless command over the id of another request.
    const { detail, diffs } = await request(server.id, 'getPermission', { params });
    if (detail !== payload.body || diffs.length > 0) return createNotice('reviewRequired', machineName);
  }
  await request(server.id, 'decidePermission', { params, body: { decision } });
  return null;
}

/** Sends the decision, and shows a notification unless it took effect. It needs no UI. */
export async function decideFromNotification(
  dependencies: PushDependencies,
  decision: PermissionDecision,
  payload: PushPayload,
): Promise<void> {
  const { requestId, machineName } = payload;
  if (!requestId) return;
  const notice = await withTimeout(
    sendDecision(dependencies, decision, { ...payload, requestId }),
    DECISION_TIMEOUT_MS,
    new RequestError('timeout', `the decision exceeded ${DECISION_TIMEOUT_MS} ms`),
  ).catch((error: unknown) => createErrorNotice(error, decision, machineName));

  await dependencies.gateway.removeNotification(payload.notificationId);
  if (!notice) return;
  // Its own id keeps the server's removal of the request from removing the notice too.
  const notificationId = `${requestId}:result`;
  await dependencies.gateway.showNotification({
    ...payload,
    ...notice,
    type: 'result',
    notificationId,
    showsWholeAction: false,
  });
}
