import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import type { MachineEntry } from '../../services/machine-entries';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MachineIdenticon } from '../ui/MachineIdenticon';
import { Section } from '../ui/Section';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_TILE_COUNT = 3;
const MAX_TILE_NAME_LENGTH = 12;

interface ServerFieldProps {
  entries: MachineEntry[];
  serverId: string;
  onChange: (serverId: string) => void;
}

/** One row of tiles where the names fit, and a list in a sheet otherwise. */
export function ServerField({ entries, serverId, onChange }: ServerFieldProps) {
  const { t } = useTranslation('launch');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasLongName = entries.length > 1 && entries.some(({ name }) => name.length > MAX_TILE_NAME_LENGTH);

  if (isLargeText || hasLongName || entries.length > MAX_TILE_COUNT) {
    const options = entries.map((entry) => ({
      value: entry.serverId,
      label: entry.name,
      detail: entry.status === 'offline' ? t('server.offline') : undefined,
      leading: <MachineIdenticon machineId={entry.machineId} isOffline={entry.status === 'offline'} />,
    }));
    return (
      <SelectField
        label={t('server.label')}
        placeholder={t('server.placeholder')}
        options={options}
        value={serverId}
        onChange={onChange}
      />
    );
  }

  return (
    <Section label={t('server.label')}>
      <View role="radiogroup" aria-label={t('server.label')} style={styles.tiles}>
        {entries.map((entry) => {
          const isOffline = entry.status === 'offline';
          return (
            <Touchable
              key={entry.serverId}
              role="radio"
              aria-checked={entry.serverId === serverId}
              onPress={() => onChange(entry.serverId)}
              style={[
                styles.tile,
                isOffline && styles.offlineTile,
                entry.serverId === serverId && styles.selectedTile,
              ]}
            >
              {!isOffline && <MachineIdenticon machineId={entry.machineId} size={18} />}
              <Text
                variant="bodyStrong"
                color={isOffline ? 'textTertiary' : 'text'}
                numberOfLines={1}
                style={styles.name}
              >
                {entry.name}
              </Text>
              {isOffline && (
                <Text variant="secondary" color="textTertiary">
                  {t('server.offline')}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xs,
    borderWidth: SIZES.outline,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  offlineTile: { flexDirection: 'column', backgroundColor: colors.background },
  selectedTile: { borderColor: colors.primary },
  name: { flexShrink: 1 },
}));
