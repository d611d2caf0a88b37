import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CompactHeader } from '../components/layout/CompactHeader';
import { QueryContent } from '../components/layout/QueryContent';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { EditServerForm } from '../components/onboarding/EditServerForm';
import { useAppServices } from '../hooks/use-app-services';
import { useServer } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';

export function EditServerScreen({ route }: NativeStackScreenProps<RootStackParamList, 'EditServer'>) {
  const { t } = useTranslation('onboarding');
  const { serverId } = route.params;
  const { serverRegistry } = useAppServices();
  const server = useServer(serverId);
  const credentialsQuery = useQuery({
    queryKey: [serverId, 'credentials'],
    queryFn: () => serverRegistry.readCredentials(serverId),
    // The token leaves the cache when this screen closes.
    gcTime: 0,
  });

  if (server && credentialsQuery.data) {
    return <EditServerForm server={server} credentials={credentialsQuery.data} />;
  }
  return (
    <ScrollScreen header={<CompactHeader title={t('edit.title')} />}>
      <QueryContent query={credentialsQuery}>{() => null}</QueryContent>
    </ScrollScreen>
  );
}
