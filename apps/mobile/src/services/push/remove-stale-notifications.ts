import type { PushPayload } from '@pennant/shared';

import type { PushDependencies } from './push-dependencies';

async function removeIfStale(
  { gateway, request, findServerByMachineId }: PushDependencies,
  { machineId, sessionId, requestId, notificationId }: PushPayload,
): Promise<void> {
  const server = findServerByMachineId(machineId);
  if (!server) return gateway.removeNotification(notificationId);
  if (!sessionId || !requestId) return;
  const session = await request(server.id, 'getSession', { params: { id: sessionId } });
  const isPending = [...session.pendingPermissions, ...session.pendingQuestions].some(
    ({ id }) => id === requestId,
  );
  if (!isPending) await gateway.removeNotification(notificationId);
}

/** iOS throttles the silent pushes that remove a notification, and drops them after a force-quit. */
export async function removeStaleNotifications(dependencies: PushDependencies): Promise<void> {
  const payloads = await dependencies.gateway.listNotifications();
  // A result says what became of the user's own decision, and stays until it is read.
  const serverPayloads = payloads.filter(({ type }) => type !== 'result');
  await Promise.allSettled(serverPayloads.map((payload) => removeIfStale(dependencies, payload)));
}
