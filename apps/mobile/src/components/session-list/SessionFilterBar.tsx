import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useServers } from '../../hooks/use-servers';
import { SPACING } from '../../theme/metrics';
import { FilterChip } from '../ui/FilterChip';
import { MachineIdenticon } from '../ui/MachineIdenticon';
import { SelectSheet } from '../ui/SelectSheet';
import { type SessionFilter, STATUS_FILTERS } from './session-list-items';

const ALL_SERVERS_VALUE = '';

interface SessionFilterBarProps {
  filter: SessionFilter;
  waitingCount: number;
  onChange: (filter: SessionFilter) => void;
}

export const SessionFilterBar = memo(function SessionFilterBar({
  filter,
  waitingCount,
  onChange,
}: SessionFilterBarProps) {
  const { t } = useTranslation('sessionList');
  const servers = useServers();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const selectedServer = servers.find(({ id }) => id === filter.serverId);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {STATUS_FILTERS.map((status) => (
          <FilterChip
            key={status}
            label={
              status === 'waiting' && waitingCount > 0
                ? t('filters.waitingWithCount', { waitingCount })
                : t(`filters.${status}`)
            }
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
        {servers.length > 1 && (
          <FilterChip
            hasMenu
            label={selectedServer?.name ?? t('filters.server')}
            isSelected={selectedServer !== undefined}
            onPress={() => setIsServerSheetOpen(true)}
          />
        )}
      </ScrollView>
      <SelectSheet
        isOpen={isServerSheetOpen}
        onClose={() => setIsServerSheetOpen(false)}
        title={t('filters.server')}
        options={[
          { value: ALL_SERVERS_VALUE, label: t('filters.allServers') },
          ...servers.map(({ id, name, machineId }) => ({
            value: id,
            label: name,
            leading: <MachineIdenticon machineId={machineId} />,
          })),
        ]}
        value={filter.serverId ?? ALL_SERVERS_VALUE}
        onChange={(value) => onChange({ ...filter, serverId: value === ALL_SERVERS_VALUE ? null : value })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -SPACING.xs },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
