import { TrueSheet } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.9;

interface SheetProps {
  isOpen: boolean;
  /** The user asked to close the sheet. Set `isOpen` to false. */
  onClose: () => void;
  /** The sheet has finished presenting, so that an input in it can take the focus. */
  onOpened?: () => void;
  /** The sheet has left the screen, so that another can be presented. */
  onClosed?: () => void;
  title: string;
  /** Stays below the title while the content scrolls. */
  header?: ReactNode;
  /** A fixed height instead of the content's, for content that changes size. */
  isFullHeight?: boolean;
  /** False while the sheet holds typed text, which a stray swipe or tap would discard. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** A native bottom sheet. Its content scrolls, and is mounted only while the sheet is on screen. */
export function Sheet({
  isOpen,
  onClose,
  onOpened,
  onClosed,
  title,
  header,
  isFullHeight = false,
  isDismissible = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  function finishClosing() {
    setIsMounted(false);
    onClosed?.();
  }

  /** The native event also follows `dismiss()`, by which time `isOpen` is false. */
  function handleUserDismissal() {
    if (isOpen) {
      onClose();
      finishClosing();
    }
  }

  const handleDismissed = useEffectEvent(finishClosing);
  useEffect(() => {
    if (!isOpen) {
      void sheetRef.current?.dismiss().finally(() => handleDismissed());
    }
  }, [isOpen]);

  // iOS keeps a sheet that unmounts while presented on screen, as a snapshot that ignores touches.
  // Android removes it, and then rejects this call.
  useLayoutEffect(() => () => void sheetRef.current?.dismiss().catch(() => undefined), []);

  if (!isMounted) {
    return null;
  }
  return (
    <TrueSheet
      ref={sheetRef}
      initialDetentIndex={0}
      detents={[isFullHeight ? MAX_HEIGHT_FRACTION : 'auto']}
      maxContentHeight={windowHeight * MAX_HEIGHT_FRACTION}
      dismissible={isDismissible}
      backgroundColor={colors.background}
      scrollableRef={scrollViewRef}
      style={styles.viewport}
      onDidPresent={() => onOpened?.()}
      onDidDismiss={handleUserDismissal}
      // Android's back button would otherwise close the screen under a sheet that is not dismissible.
      onBackPress={() => true}
      header={
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} iconSize={20} label={t('close')} onPress={onClose} />
          </View>
          {header}
        </View>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const useStyles = createThemedStyles(() => ({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
  // Without this, the header pushes the end of long content below the sheet's edge.
  viewport: { flexShrink: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
}));
