import type { Device } from '@pennant/shared';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '../../hooks/show-error-toast';
import { useServerMutation } from '../../hooks/use-server-mutation';
import { formatTimeAgo } from '../../locales/format';
import { showToast } from '../../stores/toast-store';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';

export function DeviceRow({ serverId, device }: { serverId: string; device: Device }) {
  const { t } = useTranslation('settings');
  const { name, lastSeenAt, createdAt } = device;
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeDevice = useServerMutation(serverId, 'revokeDevice', {
    invalidates: ['listDevices'],
    onSuccess: () => showToast(t('devices.revoked', { name })),
    onError: showErrorToast,
  });

  return (
    <>
      <ListRow
        icon={Smartphone}
        title={name}
        titleVariant="bodyStrong"
        subtitle={t(lastSeenAt ? 'devices.lastSeen' : 'devices.neverSeen', {
          time: formatTimeAgo(lastSeenAt ?? createdAt),
        })}
        value={
          device.isCurrent ? (
            <StatusChip tone="primary" label={t('devices.current')} />
          ) : (
            <Button
              isCompact
              variant="text"
              label={t('devices.revoke')}
              accessibilityLabel={t('devices.revokeLabel', { name })}
              isPending={revokeDevice.isPending}
              onPress={() => setIsConfirming(true)}
              style={styles.revokeButton}
            />
          )
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('devices.revokeTitle', { name })}
        message={t('devices.revokeMessage')}
        confirmLabel={t('devices.revoke')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          revokeDevice.mutate({ params: { id: device.id } });
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ revokeButton: { marginRight: -SPACING.md } });
