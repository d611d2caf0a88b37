import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { NewLaunchForm } from '../components/launch/NewLaunchForm';
import { ScheduleEditor } from '../components/launch/ScheduleEditor';
import { useLaunchDraft } from '../hooks/use-launch-draft';
import { useMachineEntries } from '../hooks/use-machine-entries';
import type { RootStackParamList } from '../navigation/routes';

export function LaunchScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Launch'>) {
  const { serverId, scheduleId, isScheduled = false } = route.params ?? {};
  const lastServerId = useLaunchDraft().readLastServerId();
  const entries = useMachineEntries().filter(({ isServerHost }) => isServerHost);
  const availableEntries = entries.filter(({ status }) => status !== 'offline');
  const entry =
    entries.find((other) => other.serverId === serverId) ??
    availableEntries.find((other) => other.serverId === lastServerId) ??
    availableEntries[0] ??
    entries[0];

  // With no server left, the navigator replaces this screen with Welcome.
  if (!entry) return null;
  if (scheduleId) return <ScheduleEditor entry={entry} scheduleId={scheduleId} />;
  return <NewLaunchForm entries={entries} defaultEntry={entry} isInitiallyScheduled={isScheduled} />;
}
