import { DEFAULT_PORT } from '@pennant/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompactHeader } from '../components/layout/CompactHeader';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import {
  getInstallCommand,
  PAIR_COMMAND,
  PLUGIN_COMMANDS,
  TUNNEL_PAIR_COMMAND,
} from '../components/onboarding/setup-commands';
import { SetupStep } from '../components/onboarding/SetupStep';
import { Button } from '../components/ui/Button';
import { CodeBlock } from '../components/ui/CodeBlock';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Text } from '../components/ui/Text';
import type { RootStackParamList } from '../navigation/routes';

const NETWORK_TYPES = ['home', 'tailscale', 'tunnel'] as const;

export function ServerSetupScreen({ navigation }: NativeStackScreenProps<RootStackParamList, 'ServerSetup'>) {
  const { t } = useTranslation('onboarding');
  const [networkType, setNetworkType] = useState<(typeof NETWORK_TYPES)[number]>('home');
  const { command, needsCheckout } = getInstallCommand();

  return (
    <ScrollScreen
      header={<CompactHeader title={t('setup.title')} />}
      footer={<Button label={t('add.title')} onPress={() => navigation.navigate('AddServer')} />}
    >
      <Text color="textSecondary">{t('setup.intro')}</Text>

      <SetupStep number={1} title={t('setup.start.title')}>
        <Text color="textSecondary">{t(needsCheckout ? 'setup.start.checkout' : 'setup.start.clone')}</Text>
        <CodeBlock copyText={command} copyLabel={t('setup.start.copy')}>
          {command}
        </CodeBlock>
      </SetupStep>

      <SetupStep number={2} title={t('setup.network.title')}>
        <SegmentedControl
          label={t('setup.network.label')}
          options={NETWORK_TYPES.map((value) => ({ value, label: t(`setup.network.${value}.label`) }))}
          value={networkType}
          onChange={setNetworkType}
        />
        <Text color="textSecondary">{t(`setup.network.${networkType}.text`, { port: DEFAULT_PORT })}</Text>
        {networkType === 'tunnel' && (
          <CodeBlock copyText={TUNNEL_PAIR_COMMAND} copyLabel={t('setup.network.copy')}>
            {TUNNEL_PAIR_COMMAND}
          </CodeBlock>
        )}
      </SetupStep>

      <SetupStep number={3} title={t('setup.pair.title')}>
        <Text color="textSecondary">{t('setup.pair.text')}</Text>
        <CodeBlock copyText={PAIR_COMMAND} copyLabel={t('setup.pair.copy')}>
          {PAIR_COMMAND}
        </CodeBlock>
      </SetupStep>

      <SetupStep number={4} title={t('setup.plugin.title')}>
        <Text color="textSecondary">{t('setup.plugin.text')}</Text>
        <CodeBlock copyText={PLUGIN_COMMANDS} copyLabel={t('setup.plugin.copy')}>
          {PLUGIN_COMMANDS}
        </CodeBlock>
      </SetupStep>
    </ScrollScreen>
  );
}
