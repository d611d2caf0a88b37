import { DEFAULT_PORT } from '@pennant/shared';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useSettings } from '../../hooks/use-settings';
import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../services/error-message';
import { getAddressRange } from '../../services/server-address';
import { classifyConnectionFailure, type ConnectionFailure } from '../../services/verify-connection';
import { SPACING } from '../../theme/metrics';
import { BracketCard } from '../ui/BracketCard';
import { CodeBlock } from '../ui/CodeBlock';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PAIR_COMMAND } from './setup-commands';

const ICON_BY_FAILURE: Record<ConnectionFailure, LucideIcon> = {
  timeout: TimerOff,
  refused: Unplug,
  tls: ShieldAlert,
  unauthorized: KeyRound,
  pairing_code: KeyRound,
  not_this_server: ServerOff,
  proxy_redirect: LogIn,
  machine_mismatch: ShieldAlert,
  other: CircleAlert,
};

function getFailureHint(failure: ConnectionFailure, error: Error, baseUrl: string): string {
  const addressRange = getAddressRange(baseUrl);
  switch (failure) {
    case 'timeout':
    case 'refused':
      return i18n.t(`onboarding:failure.hint.${failure}.${addressRange}`, { port: DEFAULT_PORT });
    case 'tls':
      return i18n.t(`onboarding:failure.hint.${addressRange === 'public' ? 'tlsPublic' : 'tlsPrivate'}`);
    case 'other':
      return getErrorMessage(error);
    default:
      return i18n.t(`onboarding:failure.hint.${failure}`, { port: DEFAULT_PORT });
  }
}

interface ConnectionFailureCardProps {
  error: Error;
  baseUrl: string;
}

export function ConnectionFailureCard({ error, baseUrl }: ConnectionFailureCardProps) {
  const { t } = useTranslation('onboarding');
  const timeoutSec = useSettings((settings) => settings.requestTimeoutSec);
  const failure = classifyConnectionFailure(error);
  const title = t(`failure.title.${failure}`, { seconds: timeoutSec });
  useAnnouncement(title);

  return (
    <BracketCard tone="danger">
      <View style={styles.titleRow}>
        <Icon icon={ICON_BY_FAILURE[failure]} color="danger" />
        <Text role="alert" variant="bodyStrong" color="danger" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{`${getFailureHint(failure, error, baseUrl)} ${t('failure.nothingSaved')}`}</Text>
      {(failure === 'unauthorized' || failure === 'pairing_code') && (
        <CodeBlock copyText={PAIR_COMMAND} copyLabel={t('setup.pair.copy')}>
          {PAIR_COMMAND}
        </CodeBlock>
      )}
    </BracketCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
