import type { Session } from '@pennant/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import { i18n } from '../../locales/i18n';
import type { SessionParams } from '../../navigation/routes';
import { getBaseName } from '../../services/path-name';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ContextBar } from '../ui/ContextBar';
import { ListCell } from '../ui/ListCell';
import { SessionStatusChip, StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SessionRowProps {
  serverId: string;
  session: Session;
  isFirst: boolean;
  isLast: boolean;
  /** For a list that is not grouped by machine. */
  machineName?: string;
  /** The status is the last one known, so it is shown without its color. */
  isOffline?: boolean;
  isSelected?: boolean;
  onOpen: (params: SessionParams) => void;
}

function describeActivity(session: Session): string | null {
  const [permission] = session.pendingPermissions;
  if (session.isWaitingForCapacity) return i18n.t('sessionList:row.waitingForCapacity');
  if (permission?.actionKind === 'plan') return i18n.t('sessionList:row.hasPlan');
  if (permission) {
    const action = permission.action.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
    return i18n.t('sessionList:row.wantsTo', { action });
  }
  return session.pendingQuestions[0]?.text ?? session.currentTask;
}

export const SessionRow = memo(function SessionRow(props: SessionRowProps) {
  const { serverId, session, isFirst, isLast, machineName, isOffline, isSelected, onOpen } = props;
  const { t } = useTranslation(['sessionList', 'common']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const isArchived = session.archivedAt !== null;
  const statusLabel = isArchived ? t('row.archived') : t(`common:status.${session.status}`);
  const activity = describeActivity(session);
  const details = [
    machineName,
    session.launchSource === 'external' && t('row.fromTerminal'),
    getBaseName(session.repo),
    session.modelName,
  ].filter(Boolean);
  const accessibilityLabel = [
    session.title,
    statusLabel,
    session.isUnread && t('row.unread'),
    activity,
    ...details,
    t('row.context', { percent: Math.round(session.contextUsedPct) }),
  ].filter(Boolean);
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={accessibilityLabel.join(', ')}
        aria-selected={isSelected}
        onPress={() => onOpen({ serverId, sessionId: session.id })}
        style={[styles.row, isSelected && styles.selected]}
      >
        <View style={lineStyle}>
          <View style={styles.title}>
            {session.isUnread && <View style={styles.unreadDot} />}
            <Text
              variant="bodyStrong"
              color={isOffline ? 'textTertiary' : 'text'}
              numberOfLines={2}
              style={styles.shrinkingText}
            >
              {session.title}
            </Text>
          </View>
          {isOffline || isArchived ? (
            <StatusChip label={statusLabel} tone="neutral" shape="ring" />
          ) : (
            <SessionStatusChip status={session.status} />
          )}
        </View>
        {activity ? (
          <Text
            variant="secondary"
            color={isOffline ? 'textTertiary' : 'textSecondary'}
            numberOfLines={isLargeText ? 2 : 1}
          >
            {activity}
          </Text>
        ) : null}
        <View style={lineStyle}>
          <Text
            variant="secondary"
            color="textTertiary"
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.shrinkingText}
          >
            {details.join(' · ')}
          </Text>
          <ContextBar key={session.id} percent={session.contextUsedPct} />
        </View>
      </Touchable>
    </ListCell>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  selected: { backgroundColor: colors.primaryMuted },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  stackedLine: { alignItems: 'flex-start' },
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  shrinkingText: { flexShrink: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
