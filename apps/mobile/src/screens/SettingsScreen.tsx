import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../components/layout/Columns';
import { LargeHeader } from '../components/layout/LargeHeader';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { AppLockSection } from '../components/settings/AppLockSection';
import { ServerRow } from '../components/settings/ServerRow';
import { TimeoutSection } from '../components/settings/TimeoutSection';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { PennantMark } from '../components/ui/PennantMark';
import { Section } from '../components/ui/Section';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Text } from '../components/ui/Text';
import { useAppServices } from '../hooks/use-app-services';
import { useIsDemoActive, useServers } from '../hooks/use-servers';
import { useSettings } from '../hooks/use-settings';
import { SPACING } from '../theme/metrics';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'onboarding']);
  const navigation = useNavigation();
  const { settingsStore, serverRegistry, platformAdapters } = useAppServices();
  const servers = useServers();
  const isDemoActive = useIsDemoActive();
  const appearance = useSettings((settings) => settings.appearance);

  const serverSection = (
    <Section label={t('servers.title')}>
      <ListGroup>
        {servers.map((server) => (
          <ServerRow
            key={server.id}
            server={server}
            onPress={() => navigation.navigate('ServerSettings', { serverId: server.id })}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          hasChevron
          icon={Plus}
          title={t('onboarding:add.title')}
          onPress={() => navigation.navigate('AddServer')}
        />
        <ListRow
          hasChevron
          icon={BookOpen}
          title={t('onboarding:setup.title')}
          onPress={() => navigation.navigate('ServerSetup')}
        />
      </ListGroup>
    </Section>
  );

  const deviceSections = (
    <>
      {' '}
      <Section label={t('appearance.title')}>
        <SegmentedControl
          label={t('appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onChange={(value) => settingsStore.setState({ appearance: value })}
        />
      </Section>
      <TimeoutSection />
      <AppLockSection />
      {isDemoActive && (
        <Section label={t('demo.title')} hint={t('demo.hint')}>
          <ListGroup>
            <ListRow isDestructive icon={LogOut} title={t('demo.exit')} onPress={serverRegistry.exitDemo} />
          </ListGroup>
        </Section>
      )}
    </>
  );

  return (
    <ScrollScreen isWide header={<LargeHeader title={t('title')} />}>
      <Columns start={serverSection} end={deviceSections} />
      <View style={styles.version}>
        <PennantMark height={24} />
        <Text variant="secondary" color="textTertiary">
          {t('version', { version: platformAdapters.deviceInfo.getAppVersion() })}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
