import { useNavigation } from '@react-navigation/native';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { hasConfigurationError, type MachineEntry } from '../../services/machine-entries';
import { SIZES, SPACING } from '../../theme/metrics';
import { OfflineMachineAction } from '../servers/OfflineMachineAction';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { MachineIdenticon } from '../ui/MachineIdenticon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export const MachineHeader = memo(function MachineHeader({ entry }: { entry: MachineEntry }) {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const { serverId, machineId, name, machine, status, lastSeenAt, error } = entry;
  const isOffline = status === 'offline';

  function getCaption(): string {
    if (status === 'online' && machine) return t(`machine.os.${machine.os}`);
    if (lastSeenAt) return t('machine.lastSeen', { timeAgo: formatTimeAgo(lastSeenAt) });
    return t(isOffline ? 'machine.offline' : 'machine.connecting');
  }

  return (
    <View style={[styles.container, isOffline && styles.offlineContainer]}>
      <View style={styles.row}>
        <MachineIdenticon machineId={machineId} isOffline={isOffline} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant="title"
            color={isOffline ? 'textTertiary' : 'text'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="secondary" color="textTertiary">
            {getCaption()}
          </Text>
        </View>
        {status === 'connecting' && <Spinner color="textTertiary" />}
        {isOffline && <OfflineMachineAction key={serverId} entry={entry} />}
        {status === 'online' && (
          <IconButton
            icon={SquareTerminal}
            iconSize={18}
            color="textTertiary"
            label={t('machine.terminal', { name })}
            onPress={() => navigation.navigate('Terminal', { serverId })}
          />
        )}
      </View>
      {(hasConfigurationError(entry) || (isOffline && !machine)) && (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('machine.fix'), onPress: () => navigation.navigate('EditServer', { serverId }) }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.xs },
  offlineContainer: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZES.touchTarget },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { maxWidth: '100%' },
});
