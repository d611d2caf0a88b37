import type { Attachment } from '@pennant/shared';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerQuery } from '../../hooks/use-server-query';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Thumbnail, THUMBNAIL_SIZE } from '../composer/AttachmentStrip';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useTranscriptContext } from './transcript-context';

function StoredThumbnail({ attachmentId }: { attachmentId: string }) {
  const { t } = useTranslation('transcript');
  const { serverId } = useTranscriptContext();
  const query = useServerQuery(
    serverId,
    'getAttachment',
    { params: { id: attachmentId } },
    { staleTime: Infinity },
  );

  if (query.data) {
    return <Thumbnail image={query.data} />;
  }
  return query.error ? (
    <IconButton icon={ImageOff} label={t('attachmentFailed')} onPress={() => void query.refetch()} />
  ) : (
    <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
  );
}

interface MessageBubbleProps {
  text: string;
  attachments?: readonly Attachment[];
  isQueued?: boolean;
}

export function MessageBubble({ text, attachments = [], isQueued = false }: MessageBubbleProps) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isQueued ? styles.queued : styles.delivered]}>
      {isQueued && (
        <Text variant="label" color="textTertiary">
          {t('queued')}
        </Text>
      )}
      {attachments.length > 0 && (
        <View style={styles.attachments}>
          {attachments.map(({ id }) => (
            <StoredThumbnail key={id} attachmentId={id} />
          ))}
        </View>
      )}
      <Text selectable numberOfLines={isQueued ? 4 : undefined}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.list,
    borderBottomRightRadius: 2,
  },
  delivered: { backgroundColor: colors.surfaceMuted },
  queued: { borderWidth: SIZES.hairline, borderStyle: 'dashed', borderColor: colors.textTertiary },
  attachments: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
}));
