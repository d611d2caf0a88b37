import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { RepoSettingsForm } from '../components/launch/RepoSettingsForm';
import { PendingScreen } from '../components/layout/PendingScreen';
import { useServerQuery } from '../hooks/use-server-query';
import type { RootStackParamList } from '../navigation/routes';
import { getBaseName } from '../services/path-name';

export function RepoSettingsScreen({ route }: NativeStackScreenProps<RootStackParamList, 'RepoSettings'>) {
  const { serverId, repo } = route.params;
  const { t } = useTranslation('launch');
  const { data, error, refetch } = useServerQuery(serverId, 'getRepoSettings', { query: { repo } });

  if (data) return <RepoSettingsForm serverId={serverId} settings={data} />;
  return (
    <PendingScreen
      title={t('repoSettings.title')}
      subtitle={getBaseName(repo)}
      error={error}
      onRetry={refetch}
    />
  );
}
