import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushSettings } from '../../hooks/use-push-settings';
import { formatTimeAgo } from '../../locales/format';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';

const CHIP_BY_STATUS = {
  notConfigured: { tone: 'neutral', shape: 'dash' },
  off: { tone: 'neutral', shape: 'pause' },
  blocked: { tone: 'warning', shape: 'triangle' },
  ready: { tone: 'primary', shape: 'ring' },
  working: { tone: 'success', shape: 'square' },
  failing: { tone: 'danger', shape: 'diamond' },
} satisfies Record<string, Omit<ComponentProps<typeof StatusChip>, 'label'>>;

function getStatus(settings: PushSettings): keyof typeof CHIP_BY_STATUS {
  if (settings.transport === null) return 'notConfigured';
  if (!settings.isAllowlisted) return 'off';
  if (!settings.hasPermission) return 'blocked';
  if (!settings.isRegistered || settings.lastDelivery?.error) return 'failing';
  return settings.lastDelivery ? 'working' : 'ready';
}

export function PushStatusRow({ settings }: { settings: PushSettings }) {
  const { t } = useTranslation('push');
  const { transport, lastDelivery, isAllowlisted } = settings;
  const status = getStatus(settings);

  function getSubtitle(): string | undefined {
    if (!isAllowlisted) return undefined;
    if (!lastDelivery) return t('delivery.none');
    const timeAgo = formatTimeAgo(lastDelivery.at);
    return lastDelivery.error
      ? t('delivery.failed', { timeAgo, reason: lastDelivery.error })
      : t('delivery.succeeded', { timeAgo });
  }

  return (
    <ListRow
      title={t(`transport.${transport ?? 'relay'}`)}
      subtitle={getSubtitle()}
      value={<StatusChip label={t(`status.${status}`)} {...CHIP_BY_STATUS[status]} />}
    />
  );
}
