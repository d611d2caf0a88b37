import { useTranslation } from 'react-i18next';

import { useServerQuery } from '../../hooks/use-server-query';
import type { MachineEntry } from '../../services/machine-entries';
import { RequestError } from '../../services/request-error';
import { PendingScreen } from '../layout/PendingScreen';
import { ScheduleEditForm } from './ScheduleEditForm';

/** Loads the schedule that the form starts from. */
export function ScheduleEditor({ entry, scheduleId }: { entry: MachineEntry; scheduleId: string }) {
  const { t } = useTranslation('launch');
  const { data, error, refetch } = useServerQuery(
    entry.serverId,
    'listSchedules',
    {},
    { isStoredOffline: true },
  );
  const schedule = data?.find(({ id }) => id === scheduleId);
  if (schedule) return <ScheduleEditForm entry={entry} schedule={schedule} />;

  const notFoundError = new RequestError('api', `scheduleId ${scheduleId} is not listed`, {
    code: 'not_found',
  });
  return (
    <PendingScreen
      title={t('editTitle')}
      subtitle={entry.name}
      error={data ? notFoundError : error}
      onRetry={refetch}
    />
  );
}
