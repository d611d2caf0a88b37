import { useTranslation } from 'react-i18next';

import { useServerStatus } from '../../hooks/use-server-status';
import { formatServerAddress } from '../../services/server-address';
import type { Server } from '../../stores/server-store';
import { ListRow } from '../ui/ListRow';
import { MachineIdenticon } from '../ui/MachineIdenticon';
import { StatusChip } from '../ui/StatusChip';

const CHIP_BY_STATUS = {
  connecting: { tone: 'neutral', shape: 'ring' },
  online: { tone: 'success', shape: 'square' },
  offline: { tone: 'neutral', shape: 'dash' },
  unauthorized: { tone: 'danger', shape: 'diamond' },
} as const;

export function ServerRow({ server, onPress }: { server: Server; onPress: () => void }) {
  const { t } = useTranslation('settings');
  const status = useServerStatus(server.id);
  return (
    <ListRow
      hasChevron
      title={server.name}
      titleVariant="bodyStrong"
      subtitle={server.isDemo ? t('servers.demo') : formatServerAddress(server.baseUrl)}
      leading={<MachineIdenticon machineId={server.machineId} size={28} isOffline={status === 'offline'} />}
      value={<StatusChip label={t(`servers.status.${status}`)} {...CHIP_BY_STATUS[status]} />}
      onPress={onPress}
    />
  );
}
