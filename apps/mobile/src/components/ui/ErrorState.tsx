import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork="error"
      title={title ?? t('loadFailed')}
      message={message}
      action={{
        label: t('retry'),
        icon: RotateCw,
        variant: 'secondary',
        onPress: onRetry,
        isPending: isRetrying,
      }}
    />
  );
}
