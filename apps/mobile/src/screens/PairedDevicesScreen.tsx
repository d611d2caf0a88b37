import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { CompactHeader } from '../components/layout/CompactHeader';
import { QueryContent } from '../components/layout/QueryContent';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { PAIR_COMMAND } from '../components/onboarding/setup-commands';
import { DeviceRow } from '../components/settings/DeviceRow';
import { CodeBlock } from '../components/ui/CodeBlock';
import { ListGroup } from '../components/ui/ListGroup';
import { Section } from '../components/ui/Section';
import { useServerQuery } from '../hooks/use-server-query';
import { useServer } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';

export function PairedDevicesScreen({ route }: NativeStackScreenProps<RootStackParamList, 'PairedDevices'>) {
  const { t } = useTranslation('settings');
  const { serverId } = route.params;
  const server = useServer(serverId);
  const devicesQuery = useServerQuery(serverId, 'listDevices', {}, { isPolled: true });

  return (
    <ScrollScreen header={<CompactHeader title={t('devices.title')} subtitle={server?.name} />}>
      <QueryContent query={devicesQuery}>
        {(devices) => (
          <>
            <Section hint={t('devices.hint')}>
              <ListGroup>
                {devices.map((device) => (
                  <DeviceRow key={device.id} serverId={serverId} device={device} />
                ))}
              </ListGroup>
            </Section>
            <Section label={t('devices.pairAnother')} hint={t('devices.pairAnotherHint')}>
              <CodeBlock copyText={PAIR_COMMAND}>{PAIR_COMMAND}</CodeBlock>
            </Section>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
