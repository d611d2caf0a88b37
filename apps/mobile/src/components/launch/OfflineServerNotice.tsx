import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../services/error-message';
import { hasConfigurationError, type MachineEntry } from '../../services/machine-entries';
import { SPACING } from '../../theme/metrics';
import { OfflineMachineAction } from '../servers/OfflineMachineAction';
import { Banner } from '../ui/Banner';

export function OfflineServerNotice({ entry }: { entry: MachineEntry }) {
  const { t } = useTranslation('launch');
  return (
    <View style={styles.notice}>
      <Banner
        icon={Unplug}
        title={t('server.offlineTitle', { name: entry.name })}
        message={hasConfigurationError(entry) ? getErrorMessage(entry.error) : t('server.offlineMessage')}
      />
      <OfflineMachineAction entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACING.sm } });
