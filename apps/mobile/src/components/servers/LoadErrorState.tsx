import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useMachineEntries } from '../../hooks/use-machine-entries';
import { getErrorMessage } from '../../services/error-message';
import { hasConfigurationError } from '../../services/machine-entries';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { OfflineMachineAction } from './OfflineMachineAction';

interface LoadErrorStateProps extends Pick<ComponentProps<typeof ErrorState>, 'onRetry' | 'isRetrying'> {
  serverId: string;
  error: Error;
}

/** An ErrorState that names the machine, and offers to wake it, when the cause is that it is offline. */
export function LoadErrorState({ serverId, error, ...retryProps }: LoadErrorStateProps) {
  const { t } = useTranslation('sessionList');
  const entry = useMachineEntries().find((candidate) => candidate.serverId === serverId);
  if (entry?.status !== 'offline' || hasConfigurationError(entry)) {
    return <ErrorState message={getErrorMessage(error)} {...retryProps} />;
  }
  return (
    <EmptyState
      artwork="clock"
      title={t('machine.offlineTitle', { name: entry.name })}
      message={t('machine.offlineMessage')}
    >
      <OfflineMachineAction entry={entry} />
    </EmptyState>
  );
}
