import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { css, type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { revealHiddenCharacters } from '../diff/hidden-characters';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TargetKind } from './tool-labels';
import { useRowExpansion } from './transcript-context';

const EXPAND_DURATION_MS = 180;
const MAX_TARGET_LENGTH = 200;
/** Animating the height would lay out the virtualized list on every frame. */
const BODY_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: -SPACING.sm }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

interface ExpandableChipProps {
  rowKey: string;
  icon: LucideIcon;
  label: string;
  target: string;
  /** A path is shortened at its start, to keep its file name. */
  targetKind: TargetKind;
  trailing: ReactNode;
  /** Mounted only while expanded. */
  children: ReactNode;
}

export function ExpandableChip({
  rowKey,
  icon,
  label,
  target,
  targetKind,
  trailing,
  children,
}: ExpandableChipProps) {
  const styles = useStyles();
  const [isExpanded, toggleExpansion] = useRowExpansion(rowKey);
  const durationMs = useReducedMotion() ? 0 : EXPAND_DURATION_MS;
  const chevronStyle: CSSStyle<ViewStyle> = {
    transform: [{ rotate: isExpanded ? '180deg' : '0deg' }],
    transitionProperty: 'transform',
    transitionDuration: durationMs,
  };
  const bodyStyle: CSSStyle<ViewStyle> = { animationName: BODY_KEYFRAMES, animationDuration: durationMs };

  return (
    <View style={styles.chip}>
      <Touchable aria-expanded={isExpanded} onPress={toggleExpansion} style={styles.header}>
        <Icon icon={icon} size={16} color="textSecondary" />
        <View style={styles.text}>
          <Text variant="secondaryStrong" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Text
            variant={targetKind === 'prose' ? 'secondary' : 'code'}
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode={targetKind === 'path' ? 'head' : 'tail'}
            style={styles.target}
          >
            {revealHiddenCharacters(target.slice(0, MAX_TARGET_LENGTH))}
          </Text>
        </View>
        {trailing}
        <Animated.View style={chevronStyle}>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </Animated.View>
      </Touchable>
      {isExpanded && <Animated.View style={[styles.body, bodyStyle]}>{children}</Animated.View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    overflow: 'hidden',
    borderWidth: SIZES.hairline,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flexShrink: 1 },
  target: { flex: 1 },
  body: { borderTopWidth: SIZES.hairline, borderTopColor: colors.divider },
}));
