import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatTimeAgo } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { isUnreachableError } from '../../services/request-error';
import { Banner } from '../ui/Banner';

interface StaleDataBannerProps {
  machineName: string;
  error: Error;
  updatedAt: number;
  isRetrying: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

export function StaleDataBanner({
  machineName,
  error,
  updatedAt,
  isRetrying,
  onRetry,
  style,
}: StaleDataBannerProps) {
  const { t } = useTranslation(['session', 'common']);
  return (
    <Banner
      icon={Unplug}
      title={isUnreachableError(error) ? t('offline.title', { machineName }) : getErrorMessage(error)}
      message={t('offline.age', { age: formatTimeAgo(updatedAt) })}
      action={{ label: t('common:retry'), onPress: onRetry, isPending: isRetrying }}
      style={style}
    />
  );
}
