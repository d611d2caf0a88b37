import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../components/layout/PendingScreen';
import { EditServerForm } from '../components/onboarding/EditServerForm';
import { useAppServices } from '../hooks/use-app-services';
import { useServer } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';

export function EditServerScreen({ route }: NativeStackScreenProps<RootStackParamList, 'EditServer'>) {
  const { t } = useTranslation('onboarding');
  const { serverId } = route.params;
  const { serverRegistry } = useAppServices();
  const server = useServer(serverId);
  const {
    data: credentials,
    error,
    refetch,
  } = useQuery({
    queryKey: [serverId, 'credentials'],
    queryFn: () => serverRegistry.readCredentials(serverId),
    // The token leaves the cache when this screen closes.
    gcTime: 0,
  });

  return server && credentials ? (
    <EditServerForm server={server} credentials={credentials} />
  ) : (
    <PendingScreen title={t('edit.title')} error={error} onRetry={() => void refetch()} />
  );
}
