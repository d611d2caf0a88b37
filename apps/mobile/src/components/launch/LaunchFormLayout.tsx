import { textSchema } from '@pennant/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../services/error-message';
import type { MachineEntry } from '../../services/machine-entries';
import { showToast } from '../../stores/toast-store';
import { Columns } from '../layout/Columns';
import { CompactHeader } from '../layout/CompactHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import type { LaunchFormState, LaunchFormValues } from './launch-form';
import { ModelField } from './ModelField';
import { OfflineServerNotice } from './OfflineServerNotice';
import { RepoField } from './RepoField';
import { RunOptionFields } from './RunOptionFields';
import { useLaunchOptions } from './use-launch-options';
import { WorktreeFields } from './WorktreeFields';

interface LaunchFormLayoutProps {
  form: LaunchFormState;
  entry: MachineEntry;
  title: string;
  subtitle?: string;
  serverField?: ReactNode;
  promptField: ReactNode;
  canStartNow: boolean;
  submitButton: { label: string; icon?: LucideIcon };
  submission: { isPending: boolean; error: Error | null; mutate: (values: LaunchFormValues) => void };
}

/** The fields and the footer that launching and editing a schedule have in common. */
export function LaunchFormLayout(props: LaunchFormLayoutProps) {
  const { form, entry, title, subtitle, serverField, promptField, canStartNow, submitButton, submission } =
    props;
  const { t } = useTranslation(['launch', 'common']);
  const isOffline = entry.status === 'offline';
  const { reposQuery, modelsQuery, selectedRepo, selectedModel } = useLaunchOptions(form, isOffline);
  const hasValidPrompt = useWatch({
    control: form.control,
    name: 'prompt',
    compute: (prompt) => textSchema.safeParse(prompt).success,
  });
  const loadError = isOffline ? null : (reposQuery.error ?? modelsQuery.error);
  const canSubmit = !isOffline && hasValidPrompt && selectedRepo !== undefined && selectedModel !== undefined;

  // The start time can pass while the form is open, and its field may be scrolled out of view.
  const submitForm = form.handleSubmit(
    (values) => submission.mutate(values),
    () => showToast(t('start.inPast'), 'error'),
  );
  const retryLoad = () => void Promise.all([reposQuery.refetch(), modelsQuery.refetch()]);

  return (
    <ScrollScreen
      isWide
      header={<CompactHeader title={title} subtitle={subtitle} />}
      footer={
        <>
          {submission.error && <Banner tone="danger" message={getErrorMessage(submission.error)} />}
          <Button
            {...submitButton}
            disabled={!canSubmit}
            isPending={submission.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Columns
        start={
          <>
            {serverField}
            {isOffline && <OfflineServerNotice entry={entry} />}
            {loadError && (
              <Banner
                tone="danger"
                message={getErrorMessage(loadError)}
                action={{ label: t('common:retry'), onPress: retryLoad }}
              />
            )}
            <RepoField
              form={form}
              repos={reposQuery.data}
              selectedRepo={selectedRepo}
              serverName={entry.name}
              isLoading={reposQuery.isLoading}
            />
            {promptField}
          </>
        }
        end={
          <>
            {' '}
            <ModelField
              form={form}
              models={modelsQuery.data}
              selectedModel={selectedModel}
              serverName={entry.name}
              isLoading={modelsQuery.isLoading}
            />
            <WorktreeFields form={form} serverId={entry.serverId} repo={selectedRepo} />
            <RunOptionFields form={form} canStartNow={canStartNow} />
          </>
        }
      />
    </ScrollScreen>
  );
}
