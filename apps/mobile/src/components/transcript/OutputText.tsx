import type { TranscriptEvent } from '@pennant/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEventText } from '../../hooks/use-event-text';
import { getErrorMessage } from '../../services/error-message';
import type { ColorName } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { cleanTerminalOutput, getPreviewLength } from './output-text';
import { useTranscriptContext } from './transcript-context';

/** Each page is its own text node, because a native text view slows down with its length. */
const PAGE_LENGTH = 8000;

export function LoadFullTextButton({ eventText }: { eventText: ReturnType<typeof useEventText> }) {
  const { t } = useTranslation('transcript');
  const { onExpand } = useTranscriptContext();
  if (!eventText.isTruncated) {
    return null;
  }
  return (
    <>
      {eventText.error && (
        <Text role="alert" variant="secondary" color="danger">
          {getErrorMessage(eventText.error)}
        </Text>
      )}
      <Button
        isCompact
        variant="text"
        label={t('loadFullText')}
        isPending={eventText.isLoading}
        onPress={() => {
          onExpand();
          eventText.loadFullText();
        }}
        style={styles.button}
      />
    </>
  );
}

/** Monospace text that starts as a preview and grows page by page, up to the whole stored event. */
export function OutputText({ event, color = 'text' }: { event: TranscriptEvent; color?: ColorName }) {
  const { t } = useTranslation('transcript');
  const { serverId, onExpand } = useTranscriptContext();
  const eventText = useEventText(serverId, event);
  const [pageCount, setPageCount] = useState(0);
  const text = useMemo(() => cleanTerminalOutput(eventText.text), [eventText.text]);
  const pages =
    pageCount === 0
      ? [text.slice(0, getPreviewLength(text))]
      : Array.from({ length: pageCount }, (_, index) =>
          text.slice(index * PAGE_LENGTH, (index + 1) * PAGE_LENGTH),
        );
  const visibleLength = pages.reduce((length, page) => length + page.length, 0);

  return (
    <>
      {pages.map((page, index) => (
        <Text key={index} selectable variant="code" color={color}>
          {page}
        </Text>
      ))}
      {visibleLength < text.length ? (
        <Button
          isCompact
          variant="text"
          label={t('showMore')}
          onPress={() => {
            onExpand();
            setPageCount(pageCount + 1);
          }}
          style={styles.button}
        />
      ) : (
        <LoadFullTextButton eventText={eventText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
