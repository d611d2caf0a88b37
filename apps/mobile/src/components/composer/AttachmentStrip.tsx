import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';

import type { AttachmentDrafts } from '../../hooks/use-attachment-drafts';
import type { PickedImage } from '../../platform/pickers';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const THUMBNAIL_SIZE = 64;

/** Memoized, because the data URI is megabytes long and the composer renders on each keystroke. */
export const Thumbnail = memo(function Thumbnail({ image }: { image: PickedImage }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  return (
    <Image
      accessible
      aria-label={t('attachment')}
      resizeMethod="resize"
      source={{ uri: `data:${image.mediaType};base64,${image.base64Data}` }}
      style={styles.thumbnail}
    />
  );
});

export function AttachmentStrip({ attachments }: { attachments: AttachmentDrafts }) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { images, pickError, removeImage } = attachments;
  return (
    <>
      {images.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.images}
        >
          {images.map((image, index) => (
            <Touchable
              key={image.key}
              aria-label={t('composer.removeImage', { position: index + 1 })}
              onPress={() => removeImage(image.key)}
            >
              <Thumbnail image={image} />
              <View style={styles.removeBadge}>
                <Icon icon={X} size={14} color="codeText" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
      {pickError && (
        <Text role="alert" variant="secondaryMedium" color="danger">
          {t(`composer.${pickError}`)}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  images: { gap: SPACING.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: SIZES.hairline,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  removeBadge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.codeBackground,
  },
}));
