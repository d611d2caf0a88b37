import type { UseQueryResult } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonList } from '../ui/Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Shows an error as a banner, for a query that fills only part of the screen. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** The loading, error and offline states of one query, around its content. */
export function QueryContent<Data>({ query, isInline = false, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const retryAction = { label: t('retry'), onPress: () => void query.refetch(), isPending: query.isFetching };

  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <Banner
            icon={Unplug}
            message={t('staleData', { time: formatTimeAgo(query.dataUpdatedAt) })}
            action={retryAction}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.error) {
    return <SkeletonList rowCount={4} />;
  }
  const message = getErrorMessage(query.error);
  return isInline ? (
    <Banner tone="danger" message={message} action={retryAction} />
  ) : (
    <ErrorState message={message} onRetry={retryAction.onPress} />
  );
}
