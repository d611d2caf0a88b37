import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../services/error-message';
import type { TerminalConnection } from '../../services/terminal/terminal-client';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';

interface TerminalStatusProps {
  connection: TerminalConnection;
  isConnected: boolean;
  onReconnect: () => void;
}

/** Lies over the output, so that showing it does not resize the terminal. */
export function TerminalStatus({ connection, isConnected, onReconnect }: TerminalStatusProps) {
  const { t } = useTranslation(['terminal', 'common']);
  const retryAction = { label: t('common:retry'), onPress: onReconnect };
  if (!isConnected) {
    return (
      <Banner
        icon={Unplug}
        title={t('disconnected.title')}
        message={t('disconnected.message')}
        action={retryAction}
        style={styles.banner}
      />
    );
  }
  if (connection.status === 'failed') {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(connection.error)}
        action={retryAction}
        style={styles.banner}
      />
    );
  }
  if (connection.status === 'exited') {
    const action = { label: t('exited.action'), onPress: onReconnect };
    return (
      <Banner
        tone="info"
        message={t('exited.message', { exitCode: connection.exitCode })}
        action={action}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
});
