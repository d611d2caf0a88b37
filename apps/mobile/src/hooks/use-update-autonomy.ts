import type { AutonomyPolicy } from '@pennant/shared';
import { useMutation } from '@tanstack/react-query';

import { getQueryKey } from '../services/query-keys';
import { useAppServices } from './use-app-services';

/** PUT replaces the whole policy, so this reads it first and keeps what another device has changed since. */
export function useUpdateAutonomy(serverId: string) {
  const services = useAppServices();
  const queryKey = getQueryKey(serverId, 'getAutonomy', {});

  return useMutation({
    // Mutations in one scope run in sequence.
    scope: { id: `${serverId}:autonomy` },
    async mutationFn(changes: Partial<AutonomyPolicy>) {
      const policy = await services.request(serverId, 'getAutonomy', {});
      return services.request(serverId, 'saveAutonomy', { body: { ...policy, ...changes } });
    },
    async onSuccess(policy) {
      await services.queryClient.cancelQueries({ queryKey });
      services.queryClient.setQueryData(queryKey, policy);
    },
    // The server may have saved the change although its response was lost.
    onError: () => void services.queryClient.invalidateQueries({ queryKey }),
  });
}
