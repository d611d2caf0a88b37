import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../hooks/show-error-toast';
import { useAppServices } from '../../hooks/use-app-services';
import { usePendingAction } from '../../hooks/use-pending-action';
import { useWakeMachine } from '../../hooks/use-wake-machine';
import { hasConfigurationError, type MachineEntry } from '../../services/machine-entries';
import { selectReachability } from '../../stores/reachability-store';
import { Button } from '../ui/Button';

function WakeButton({ entry }: { entry: MachineEntry }) {
  const { t } = useTranslation('sessionList');
  const { isWaking, startWake } = useWakeMachine(entry);
  return (
    <Button
      isCompact
      variant="secondary"
      icon={Power}
      label={t(isWaking ? 'wake.pending' : 'wake.action')}
      accessibilityLabel={t(isWaking ? 'wake.pendingLabel' : 'wake.actionLabel', { name: entry.name })}
      isPending={isWaking}
      onPress={startWake}
    />
  );
}

function RetryButton({ entry }: { entry: MachineEntry }) {
  const { t } = useTranslation(['sessionList', 'common']);
  const services = useAppServices();
  const [isRetrying, retryServer] = usePendingAction(async () => {
    await services.refreshServer(entry.serverId);
    const { error } = selectReachability(services.reachabilityStore.getState(), entry.serverId);
    if (error) showErrorToast(error);
  });
  return (
    <Button
      isCompact
      variant="secondary"
      icon={RotateCw}
      label={t('common:retry')}
      accessibilityLabel={t('machine.retry', { name: entry.name })}
      isPending={isRetrying}
      onPress={retryServer}
    />
  );
}

/** Wake for a machine that supports it and may be asleep, and Retry otherwise. */
export function OfflineMachineAction({ entry }: { entry: MachineEntry }) {
  const canWake = entry.machine?.wakeSupported && !hasConfigurationError(entry);
  return canWake ? <WakeButton entry={entry} /> : <RetryButton entry={entry} />;
}
