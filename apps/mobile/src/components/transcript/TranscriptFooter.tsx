import { ACTIVE_SESSION_STATUSES, type Session } from '@pennant/shared';
import { useNavigation } from '@react-navigation/native';
import FileDiff from 'lucide-react-native/icons/file-diff';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '../../hooks/show-error-toast';
import { useServerMutation } from '../../hooks/use-server-mutation';
import { useServerQuery } from '../../hooks/use-server-query';
import { useStreamingText } from '../../hooks/use-streaming-text';
import { SIZES, SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Markdown } from '../ui/Markdown';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { MessageBubble } from './MessageBubble';

interface SessionProps {
  serverId: string;
  session: Session;
}

function StreamingMessage({ serverId, session, lastSeq }: SessionProps & { lastSeq: number }) {
  const text = useStreamingText(serverId, session.id, lastSeq);
  return text === '' ? null : (
    <View style={styles.streamingMessage}>
      <Markdown markdown={text} />
    </View>
  );
}

function Activity({ serverId, session }: SessionProps) {
  const { t } = useTranslation('transcript');
  const interruption = useServerMutation(serverId, 'interruptSession', { onError: showErrorToast });
  const isRunning = session.status === 'running';
  const startingText = t(session.isWaitingForCapacity ? 'activity.waitingForCapacity' : 'activity.starting');

  return (
    <View style={styles.activity}>
      <Spinner size={14} color="primary" />
      <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.fill}>
        {isRunning ? (session.currentTask ?? t('activity.running')) : startingText}
      </Text>
      {isRunning && !session.isInTerminal && (
        <Button
          isCompact
          variant="text"
          label={t('activity.interrupt')}
          isPending={interruption.isPending}
          onPress={() => interruption.mutate({ params: { id: session.id } })}
        />
      )}
    </View>
  );
}

function QueuedMessages({ serverId, session }: SessionProps) {
  const { t } = useTranslation('transcript');
  const { data: messages = [], refetch } = useServerQuery(
    serverId,
    'listQueuedMessages',
    { params: { id: session.id } },
    { isPolled: true },
  );
  const cancellation = useServerMutation(serverId, 'cancelQueuedMessage', {
    invalidates: ['listQueuedMessages'],
    onError: showErrorToast,
  });
  useEffect(() => {
    void refetch();
  }, [refetch, session.queuedMessageCount]);

  // The queue is first in, first out, so the list's oldest entries are the ones delivered since it was fetched.
  return messages.slice(-session.queuedMessageCount).map(({ id, text, attachments }) => (
    <View key={id} style={styles.queuedMessage}>
      <IconButton
        icon={X}
        iconSize={18}
        color="textTertiary"
        label={t('cancelQueued', { text })}
        isPending={cancellation.isPending && cancellation.variables.params.messageId === id}
        onPress={() => cancellation.mutate({ params: { id: session.id, messageId: id } })}
      />
      <MessageBubble isQueued text={text} attachments={attachments} />
    </View>
  ));
}

/** What follows the stored events: the message being streamed, the current activity and queued follow-ups. */
export function TranscriptFooter({
  serverId,
  session,
  lastSeq,
  hasEdits,
}: SessionProps & { lastSeq: number; hasEdits: boolean }) {
  const { t } = useTranslation('transcript');
  const navigation = useNavigation();
  const { status } = session;
  const isActive = ACTIVE_SESSION_STATUSES.includes(status);
  return (
    <View style={styles.footer}>
      {isActive && <StreamingMessage serverId={serverId} session={session} lastSeq={lastSeq} />}
      {(status === 'starting' || status === 'running') && <Activity serverId={serverId} session={session} />}
      {session.queuedMessageCount > 0 && <QueuedMessages serverId={serverId} session={session} />}
      {(status === 'finished' || (!isActive && hasEdits)) && (
        <Button
          variant="secondary"
          icon={FileDiff}
          label={t('viewResult')}
          onPress={() => navigation.navigate('Result', { serverId, sessionId: session.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  // Matches a stored message's row, so that the text does not move when it is stored.
  streamingMessage: { paddingTop: SPACING.xs },
  activity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZES.touchTarget },
  queuedMessage: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  fill: { flex: 1 },
});
