import { memo, useMemo } from 'react';
import { EnrichedMarkdownText, type MarkdownRenderers } from 'react-native-enriched-markdown';

import { i18n } from '../../locales/i18n';
import { useTheme } from '../../theme/theme';
import { createMarkdownStyle } from './markdown-style';
import { openWebLink } from './open-web-link';
import { Text } from './Text';

const NOTE_LINK_PREFIX = 'note:';

/** With math enabled, text between two dollar amounts would be parsed as a formula. */
const PARSER_FLAGS = { latexMath: false };

function renderMediaLink({ url }: { url: string }) {
  return (
    <Text role="link" color="primary" numberOfLines={2} onPress={() => openWebLink(url)}>
      {i18n.t('imageLink', { name: url })}
    </Text>
  );
}

// An image URL written by an agent can carry data out of the machine, so none is ever requested. Block
// media becomes a link, and an empty `uri` leaves an inline image as its placeholder.
const MEDIA_RENDERERS: MarkdownRenderers = { image: renderMediaLink, video: renderMediaLink };
const resolveEmptyImageSource = () => ({ uri: '' });

interface MarkdownProps {
  markdown: string;
  /** Receives what follows `note:` in a link's URL, still percent-encoded. */
  onNoteLinkPress?: (target: string) => void;
}

export const Markdown = memo(function Markdown({ markdown, onNoteLinkPress }: MarkdownProps) {
  const { colors } = useTheme();
  const markdownStyle = useMemo(() => createMarkdownStyle(colors), [colors]);

  function handleLinkPress({ url }: { url: string }) {
    if (url.startsWith(NOTE_LINK_PREFIX)) {
      onNoteLinkPress?.(url.slice(NOTE_LINK_PREFIX.length));
    } else {
      openWebLink(url);
    }
  }

  return (
    <EnrichedMarkdownText
      flavor="github"
      markdown={markdown}
      markdownStyle={markdownStyle}
      md4cFlags={PARSER_FLAGS}
      renderers={MEDIA_RENDERERS}
      resolveImageSource={resolveEmptyImageSource}
      enableLinkPreview={false}
      enableTaskListItemToggle={false}
      onLinkPress={handleLinkPress}
    />
  );
});
