import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../locales/format';
import { getErrorCodeMessage } from '../../services/error-message';
import { getBaseName } from '../../services/path-name';
import { SPACING } from '../../theme/metrics';
import { ListCell } from '../ui/ListCell';
import { MachineIdenticon } from '../ui/MachineIdenticon';
import { SectionLabel } from '../ui/SectionLabel';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { ScheduleListItem } from './schedule-list-items';

const CHIP_BY_STATUS = {
  launched: { tone: 'success', shape: 'square' },
  failed: { tone: 'danger', shape: 'diamond' },
  cancelled: { tone: 'neutral', shape: 'dash' },
} as const;

export function ScheduleRow({ item, onPress }: { item: ScheduleListItem; onPress: () => void }) {
  const { t } = useTranslation('schedules');
  const { server, schedule, section, isFirst, isLast } = item;
  const { status, recurrence } = schedule;
  const failure = schedule.lastRun?.failure;
  const reason = failure ? getErrorCodeMessage(failure.code, failure.message) : null;

  return (
    <View style={isLast && styles.sectionEnd}>
      {isFirst && (
        <View style={styles.sectionLabel}>
          <SectionLabel>{t(`sections.${section}`)}</SectionLabel>
        </View>
      )}
      <ListCell isFirst={isFirst} isLast={isLast}>
        <Touchable onPress={onPress} style={styles.row}>
          <View style={styles.heading}>
            <Text variant="bodyStrong">{formatDateTime(schedule.runAt)}</Text>
            {status === 'pending' ? (
              <StatusChip
                tone="primary"
                icon={recurrence === 'once' ? Clock : Repeat}
                label={t(`recurrence.${recurrence}`)}
              />
            ) : (
              <StatusChip label={t(`status.${status}`)} {...CHIP_BY_STATUS[status]} />
            )}
          </View>
          <Text color="textSecondary" numberOfLines={2}>
            {schedule.prompt}
          </Text>
          <View style={styles.location}>
            <MachineIdenticon machineId={schedule.machineId} size={14} />
            <Text variant="secondary" color="textTertiary" numberOfLines={1} style={styles.locationText}>
              {`${server.name} · ${getBaseName(schedule.repo)}`}
            </Text>
          </View>
          {reason !== null && (
            <Text variant="secondary" color="danger">
              {status === 'failed' ? reason : t('lastRunFailed', { reason })}
            </Text>
          )}
        </Touchable>
      </ListCell>
    </View>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingBottom: SPACING.sm },
  sectionEnd: { paddingBottom: SPACING.xl },
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  location: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  locationText: { flex: 1 },
});
