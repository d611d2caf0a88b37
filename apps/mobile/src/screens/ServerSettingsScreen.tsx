import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Coins from 'lucide-react-native/icons/coins';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CommandCheckRow } from '../components/autonomy/CommandCheckRow';
import { SpendCapField } from '../components/autonomy/SpendCapField';
import { TierSection } from '../components/autonomy/TierSection';
import { Columns } from '../components/layout/Columns';
import { CompactHeader } from '../components/layout/CompactHeader';
import { QueryContent } from '../components/layout/QueryContent';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { NotificationsSection } from '../components/push/NotificationsSection';
import { DeleteServerRow } from '../components/settings/DeleteServerRow';
import { Banner } from '../components/ui/Banner';
import { IconButton } from '../components/ui/IconButton';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { Section } from '../components/ui/Section';
import { useServerQuery } from '../hooks/use-server-query';
import { useServerStatus } from '../hooks/use-server-status';
import { useServer } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';
import { formatServerAddress } from '../services/server-address';
import type { Server } from '../stores/server-store';

type ScreenProps = NativeStackScreenProps<RootStackParamList, 'ServerSettings'>;

export function ServerSettingsScreen({ navigation, route }: ScreenProps) {
  const server = useServer(route.params.serverId);
  useEffect(() => {
    if (!server) navigation.popTo('Tabs');
  }, [server, navigation]);

  return server ? <ServerSettings server={server} navigation={navigation} /> : null;
}

function ServerSettings({ server, navigation }: { server: Server } & Pick<ScreenProps, 'navigation'>) {
  const { t } = useTranslation(['settings', 'autonomy', 'errors']);
  const serverId = server.id;
  const status = useServerStatus(serverId);
  const address = server.isDemo ? t('servers.demo') : formatServerAddress(server.baseUrl);
  const policyQuery = useServerQuery(serverId, 'getAutonomy', {}, { isStoredOffline: true });

  const policySections =
    status === 'unauthorized' ? (
      <Banner
        tone="danger"
        message={t('errors:kinds.unauthorized')}
        action={{ label: t('server.pairAgain'), onPress: () => navigation.navigate('AddServer') }}
      />
    ) : (
      <QueryContent isInline query={policyQuery}>
        {(policy) => (
          <>
            <TierSection serverId={serverId} tier={policy.tier} />
            <SpendCapField serverId={serverId} spendCapUsd={policy.spendCapUsd} />
            <NotificationsSection server={server} />
          </>
        )}
      </QueryContent>
    );

  const linkSections = (
    <>
      <Section label={t('server.rules')}>
        {' '}
        <ListGroup>
          <CommandCheckRow serverId={serverId} />
          <ListRow
            hasChevron
            icon={ListChecks}
            title={t('autonomy:rules.title')}
            onPress={() => navigation.navigate('AllowRules', { serverId })}
          />
          <ListRow
            hasChevron
            icon={Coins}
            title={t('autonomy:prices.title')}
            onPress={() => navigation.navigate('ModelPrices', { serverId })}
          />
        </ListGroup>
      </Section>

      <Section label={t('server.manage')}>
        <ListGroup>
          <ListRow
            hasChevron
            icon={SquareTerminal}
            title={t('server.terminal')}
            onPress={() => navigation.navigate('Terminal', { serverId })}
          />
          <ListRow
            hasChevron
            icon={Smartphone}
            title={t('devices.title')}
            onPress={() => navigation.navigate('PairedDevices', { serverId })}
          />
          {!server.isDemo && <DeleteServerRow server={server} />}
        </ListGroup>
      </Section>
    </>
  );

  return (
    <ScrollScreen
      isWide
      header={
        <CompactHeader
          title={server.name}
          subtitle={`${t(`servers.status.${status}`)} · ${address}`}
          actions={
            !server.isDemo && (
              <IconButton
                icon={Pencil}
                label={t('server.edit')}
                onPress={() => navigation.navigate('EditServer', { serverId })}
              />
            )
          }
        />
      }
    >
      <Columns start={policySections} end={linkSections} />
    </ScrollScreen>
  );
}
