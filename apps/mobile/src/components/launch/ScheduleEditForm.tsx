import { zodResolver } from '@hookform/resolvers/zod';
import type { Schedule } from '@pennant/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { formatDateTime } from '../../locales/format';
import type { MachineEntry } from '../../services/machine-entries';
import { showToast } from '../../stores/toast-store';
import { DiscardChangesGuard } from '../layout/DiscardChangesGuard';
import { createLaunchRequest, createScheduleValues, launchFormSchema } from './launch-form';
import { LaunchFormLayout } from './LaunchFormLayout';
import { PromptField } from './PromptField';

export function ScheduleEditForm({ entry, schedule }: { entry: MachineEntry; schedule: Schedule }) {
  const { t } = useTranslation('launch');
  const navigation = useNavigation();
  const { serverId } = entry;
  const form = useForm({
    defaultValues: createScheduleValues(serverId, schedule),
    mode: 'onChange',
    resolver: zodResolver(launchFormSchema),
  });
  const { mutate, isPending, error } = useServerMutation(serverId, 'updateSchedule', {
    invalidates: ['listSchedules'],
    onSuccess: ({ runAt }) => {
      showToast(t('scheduled', { time: formatDateTime(runAt) }), 'success');
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Schedules'));
    },
  });
  const imageCount = schedule.attachmentIds?.length ?? 0;

  return (
    <>
      <LaunchFormLayout
        form={form}
        entry={entry}
        title={t('editTitle')}
        subtitle={entry.name}
        canStartNow={false}
        promptField={
          <PromptField
            form={form}
            serverId={serverId}
            hint={imageCount > 0 ? t('prompt.keptImages', { count: imageCount }) : undefined}
          />
        }
        submitButton={{ label: t('submit.save') }}
        submission={{
          isPending,
          error,
          mutate: (values) => mutate({ params: { id: schedule.id }, body: createLaunchRequest(values) }),
        }}
      />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
