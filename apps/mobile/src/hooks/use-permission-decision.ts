import { permissionRequestSchema, type DecisionRequest, type PermissionRequest } from '@pennant/shared';
import { useEffect, useState } from 'react';

import { RequestError } from '../services/request-error';
import { useAppServices } from './use-app-services';
import { useServerMutation } from './use-server-mutation';

/** The final request that the server sends with a 409. */
function getConflictingPermission(error: Error | null): PermissionRequest | undefined {
  return error instanceof RequestError
    ? permissionRequestSchema.safeParse(error.details.permission).data
    : undefined;
}

/** Decides one request. `outcome` is set only by what the server reports, never by the tap. */
export function usePermissionDecision(serverId: string, permissionId: string) {
  const services = useAppServices();
  const { haptics } = services.platformAdapters;
  const [broadcastPermission, setBroadcastPermission] = useState<PermissionRequest>();

  const mutation = useServerMutation(serverId, 'decidePermission', {
    onSuccess: (permission, { body }) => {
      services.sessionCache.applyPermission(serverId, permission);
      haptics.playFeedback(body.decision === 'approve' ? 'success' : 'warning');
    },
    onError: (error) => {
      const permission = getConflictingPermission(error);
      if (permission) {
        services.sessionCache.applyPermission(serverId, permission);
      }
      haptics.playFeedback(permission ? 'warning' : 'error');
    },
  });

  useEffect(
    () =>
      services.getRealtimeChannel(serverId).subscribe('permission', (permission) => {
        if (permission.id === permissionId) {
          setBroadcastPermission(permission);
        }
      }),
    [permissionId, serverId, services],
  );

  const conflictingPermission = getConflictingPermission(mutation.error);
  const finalStatus = [mutation.data, conflictingPermission, broadcastPermission].find(
    (permission) => permission && permission.status !== 'pending',
  )?.status;
  const sentRequest = mutation.variables?.body;
  const expectedStatus = sentRequest?.decision === 'approve' ? 'approved' : 'denied';

  return {
    decide: (body: DecisionRequest) => mutation.mutate({ params: { id: permissionId }, body }),
    /** The decision in flight, or the last one sent. */
    sentRequest,
    isSending: mutation.isPending,
    error: conflictingPermission ? null : mutation.error,
    outcome:
      finalStatus && finalStatus !== 'pending' && !mutation.isPending
        ? { status: finalStatus, isAlreadyHandled: !mutation.isSuccess || finalStatus !== expectedStatus }
        : undefined,
  };
}

export type PermissionDecisionState = ReturnType<typeof usePermissionDecision>;
