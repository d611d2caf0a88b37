import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../stores/toast-store';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS_BY_TONE = { success: 2500, error: 6000 };

/** Shows the current toast at the top, clear of the keyboard and above any sheet. Touches pass through it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  // The store outlives this component, and a later mount must not show an old toast.
  useEffect(() => dismissToast, []);

  if (!toast) {
    return null;
  }
  const isError = toast.tone === 'error';
  const contentColor = isError ? 'onPrimary' : 'background';
  return (
    <TrueSheetOverlay>
      <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
        <Animated.View
          key={toast.id}
          entering={FadeInUp.duration(160)}
          style={[styles.toast, isError && styles.error]}
        >
          <Icon icon={isError ? CircleAlert : CircleCheck} color={contentColor} />
          <Text role="status" variant="secondaryMedium" color={contentColor} style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      </View>
    </TrueSheetOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
