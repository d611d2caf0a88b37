import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '../../hooks/use-app-services';
import { useLaunchAttachments, useLaunchDraft } from '../../hooks/use-launch-draft';
import { useServerMutation } from '../../hooks/use-server-mutation';
import { formatDateTime } from '../../locales/format';
import type { MachineEntry } from '../../services/machine-entries';
import { showToast } from '../../stores/toast-store';
import {
  createLaunchRequest,
  createLaunchValues,
  getDefaultRunAt,
  launchFormSchema,
  type LaunchFormValues,
} from './launch-form';
import { LaunchFormLayout } from './LaunchFormLayout';
import { PromptField } from './PromptField';
import { ServerField } from './ServerField';

interface NewLaunchFormProps {
  /** Each server's own machine. */
  entries: MachineEntry[];
  defaultEntry: MachineEntry;
  isInitiallyScheduled: boolean;
}

export function NewLaunchForm({ entries, defaultEntry, isInitiallyScheduled }: NewLaunchFormProps) {
  const { t } = useTranslation('launch');
  const navigation = useNavigation();
  const services = useAppServices();
  const draft = useLaunchDraft();
  const attachments = useLaunchAttachments();

  const [defaultValues] = useState(() =>
    createLaunchValues({
      ...draft.readChoices(defaultEntry.serverId),
      serverId: defaultEntry.serverId,
      prompt: draft.prompt.readText(),
      runAt: isInitiallyScheduled ? getDefaultRunAt() : null,
    }),
  );
  const form = useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(launchFormSchema) });
  const [serverId, runAt] = useWatch({ control: form.control, name: ['serverId', 'runAt'] });
  const entry = entries.find((other) => other.serverId === serverId) ?? defaultEntry;

  function selectServer(nextServerId: string): void {
    if (nextServerId === serverId || submission.isPending) return;
    const { repo = '', model = '', agentType } = draft.readChoices(nextServerId) ?? {};
    form.reset({
      ...form.getValues(),
      serverId: nextServerId,
      repo,
      model,
      agentType,
      worktree: null,
      baseBranch: null,
    });
  }

  const launchMutation = useServerMutation(serverId, 'launchSession', {
    invalidates: ['listSchedules', 'listRecentPrompts'],
    getIdempotencyKey: draft.prompt.getIdempotencyKey,
  });
  const submission = useMutation({
    mutationFn: async (values: LaunchFormValues) => {
      const attachmentIds = await attachments.uploadImages(values.serverId);
      return launchMutation.mutateAsync({ body: { ...createLaunchRequest(values), attachmentIds } });
    },
    onSuccess: (launched, values) => {
      draft.prompt.saveText('');
      attachments.clearImages();
      draft.saveChoices(values.serverId, values);
      const isSchedule = 'runAt' in launched;
      if (!isSchedule) services.sessionCache.applySession(values.serverId, launched);
      showToast(
        isSchedule
          ? t('scheduled', { time: formatDateTime(launched.runAt) })
          : t('launched', { name: entry.name }),
        'success',
      );
      // The user can leave while the request is in flight.
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo(isSchedule ? 'Schedules' : 'Tabs'));
    },
  });

  return (
    <LaunchFormLayout
      canStartNow
      form={form}
      entry={entry}
      title={t('title')}
      serverField={<ServerField entries={entries} serverId={serverId} onChange={selectServer} />}
      promptField={
        <PromptField
          form={form}
          serverId={serverId}
          attachments={attachments}
          onChangeText={draft.prompt.saveText}
        />
      }
      submitButton={{
        label: t(runAt ? 'submit.schedule' : 'submit.launch', { name: entry.name }),
        icon: runAt ? CalendarClock : Play,
      }}
      submission={submission}
    />
  );
}
