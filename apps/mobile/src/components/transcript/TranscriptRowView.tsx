import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventText } from '../../hooks/use-event-text';
import { SPACING } from '../../theme/metrics';
import { Markdown } from '../ui/Markdown';
import { MessageBubble } from './MessageBubble';
import { LoadFullTextButton } from './OutputText';
import { ShellRun } from './ShellRun';
import { SystemNotice } from './SystemNotice';
import { ToolChip } from './ToolChip';
import { useTranscriptContext } from './transcript-context';
import { createRowBuilder, type EventOfKind, type ToolRow, type TranscriptRow } from './transcript-rows';

function Message({ event }: { event: EventOfKind<'user' | 'assistant'> }) {
  const eventText = useEventText(useTranscriptContext().serverId, event);
  return (
    <>
      {event.kind === 'user' ? (
        <MessageBubble text={eventText.text} attachments={event.payload?.attachments} />
      ) : (
        <Markdown markdown={eventText.text} />
      )}
      <LoadFullTextButton eventText={eventText} />
    </>
  );
}

/** The rows inside an expanded chip: each read of a merged chip, or the work of a subagent. */
function NestedRows({ row: { toolCalls, nestedEvents } }: { row: ToolRow }) {
  const buildRows = useMemo(() => createRowBuilder(), []);
  const rows: TranscriptRow[] =
    toolCalls.length > 1
      ? toolCalls.map((toolCall) => ({
          type: 'tool',
          key: `read:${toolCall.call.id}`,
          toolCalls: [toolCall],
          nestedEvents,
        }))
      : buildRows(nestedEvents);

  return rows.length === 0 ? null : (
    <View style={styles.nestedRows}>
      {rows.map((row) => (
        <TranscriptRowView key={row.key} row={row} />
      ))}
    </View>
  );
}

export const TranscriptRowView = memo(function TranscriptRowView({ row }: { row: TranscriptRow }) {
  switch (row.type) {
    case 'user':
    case 'assistant':
      return <Message event={row.event} />;
    case 'system':
      return <SystemNotice event={row.event} />;
    case 'shell':
      return <ShellRun row={row} />;
    case 'tool':
      return (
        <ToolChip row={row}>
          <NestedRows row={row} />
        </ToolChip>
      );
  }
});

const styles = StyleSheet.create({ nestedRows: { gap: SPACING.sm, padding: SPACING.md } });
