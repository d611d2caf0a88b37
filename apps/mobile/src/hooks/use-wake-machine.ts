import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MachineEntry } from '../services/machine-entries';
import { wakeMachine } from '../services/wake-machine';
import { showToast } from '../stores/toast-store';
import { showErrorToast } from './show-error-toast';
import { useAppServices } from './use-app-services';

/** `isWaking` is read from the mutation cache, so it is shared between screens and survives row recycling. */
export function useWakeMachine(target: MachineEntry) {
  const { t } = useTranslation('sessionList');
  const services = useAppServices();
  const mutationKey = [target.serverId, 'wakeMachine', target.machineId];

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (entry: MachineEntry) => wakeMachine(services, entry),
    onSuccess: (outcome, { name }) => {
      if (outcome === 'server_removed') return;
      showToast(t(`wake.${outcome}`, { name }), outcome === 'awake' ? 'success' : 'error');
    },
    onError: showErrorToast,
  });

  return { isWaking: useIsMutating({ mutationKey }) > 0, startWake: () => mutate(target) };
}
