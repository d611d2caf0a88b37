import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ServerResult } from '../../hooks/use-fan-out-query';
import { usePendingAction } from '../../hooks/use-pending-action';
import { Banner } from '../ui/Banner';

interface UnreachableServersBannerProps {
  results: ServerResult<unknown>[];
  onRetry: () => Promise<void>;
  style?: StyleProp<ViewStyle>;
}

/** Names the servers whose part of a fan-out query failed. */
export function UnreachableServersBanner({ results, onRetry, style }: UnreachableServersBannerProps) {
  const { t } = useTranslation(['sessionList', 'common']);
  const [isRetrying, retryQuery] = usePendingAction(onRetry);
  const names = results.filter(({ error }) => error !== null).map(({ server }) => server.name);
  if (names.length === 0) return null;

  return (
    <Banner
      icon={Unplug}
      title={names.join(', ')}
      message={t('machine.unreachable', { count: names.length })}
      action={{ label: t('common:retry'), onPress: retryQuery, isPending: isRetrying }}
      style={style}
    />
  );
}
