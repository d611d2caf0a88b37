import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useElapsedTimeMs } from '../../hooks/use-elapsed-time';
import { formatDuration } from '../../locales/format';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PendingRequest } from './pending-requests';

export interface RequestPosition {
  position: number;
  count: number;
  onNext: () => void;
}

interface LabelRowProps {
  label: string;
  color: ColorName;
  icon?: LucideIcon;
  trailingText: string;
  position: RequestPosition;
}

/** With several requests pending, the label is also the control that moves to the next one. */
function LabelRow({
  label,
  color,
  icon,
  trailingText,
  position: { position, count, onNext },
}: LabelRowProps) {
  const { t } = useTranslation('requests');
  const labelContent = (
    <>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.shrink}>
        {count > 1 ? t('labelWithPosition', { label, position, count }) : label}
      </Text>
    </>
  );
  return (
    <View style={styles.row}>
      {count > 1 ? (
        <Touchable
          aria-label={t('next', { position, count })}
          onPress={onNext}
          style={[styles.label, styles.nextButton]}
        >
          {labelContent}
          <Icon icon={ChevronRight} size={16} color={color} />
        </Touchable>
      ) : (
        <View style={styles.label}>{labelContent}</View>
      )}
      <Text variant="secondary" color="textTertiary" style={styles.shrink}>
        {trailingText}
      </Text>
    </View>
  );
}

interface FullHeaderProps extends LabelRowProps {
  title: string;
  expiresAt: string | null;
  onMinimize?: () => void;
}

export function FullRequestHeader({ title, expiresAt, onMinimize, ...labelRowProps }: FullHeaderProps) {
  const { t } = useTranslation('requests');
  return (
    <>
      <LabelRow {...labelRowProps} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {onMinimize && (
          <View style={styles.minimizeButton}>
            <IconButton
              icon={ChevronDown}
              iconSize={18}
              color="textTertiary"
              label={t('minimize')}
              onPress={onMinimize}
            />
          </View>
        )}
      </View>
      {expiresAt !== null && (
        <Text variant="secondary" color="textTertiary">
          {t('expiresAt', { time: moment(expiresAt).format('LT') })}
        </Text>
      )}
    </>
  );
}

interface SummaryHeaderProps {
  request: PendingRequest;
  position: RequestPosition;
  reason: string;
  reasonColor: ColorName;
  onOpen: () => void;
}

export function SummaryRequestHeader({ request, position, reason, reasonColor, onOpen }: SummaryHeaderProps) {
  const { t } = useTranslation('requests');
  const { title } = request.session;
  const ageMs = useElapsedTimeMs(request.createdAt);
  return (
    <>
      <LabelRow
        label={t('needsYou')}
        color="text"
        trailingText={`${request.machineName} · ${formatDuration(ageMs)}`}
        position={position}
      />
      <Touchable
        aria-label={t('openSession', { title, reason })}
        onPress={onOpen}
        style={[styles.row, styles.openButton]}
      >
        <Text variant="bodyStrong" numberOfLines={2} style={styles.shrink}>
          {title}
        </Text>
        <Text variant="secondary" color={reasonColor}>
          {reason}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  // The negative margins keep a full touch target without making the row taller than its text.
  nextButton: {
    minHeight: SIZES.touchTarget,
    marginVertical: -13,
    marginLeft: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  openButton: {
    alignContent: 'center',
    alignItems: 'baseline',
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
  minimizeButton: { marginVertical: -9, marginRight: -SPACING.md },
  shrink: { flexShrink: 1 },
});
