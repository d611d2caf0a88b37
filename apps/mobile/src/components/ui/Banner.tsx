import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { fill: 'surfaceMuted', iconColor: 'textSecondary', defaultIcon: Info },
  warning: { fill: 'warningMuted', iconColor: 'warningText', defaultIcon: TriangleAlert },
  danger: { fill: 'dangerMuted', iconColor: 'danger', defaultIcon: CircleAlert },
  success: { fill: 'successMuted', iconColor: 'success', defaultIcon: CircleCheck },
} as const;

/** A server's remedy quotes commands in backticks. `split` puts each one at an odd index. */
const CODE_SPAN_PATTERN = /`([^`\n]+)`/;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Bold text that leads into `message` on the same line. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; isPending?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone = 'warning', icon, title, message, action, style }: BannerProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, iconColor, defaultIcon } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? `${title ?? ''} ${message}`.trim() : undefined);
  return (
    <View style={[!isLargeText && styles.row, styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View style={[styles.row, styles.content]}>
        <Icon icon={icon ?? defaultIcon} color={iconColor} />
        <Text
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'off' : 'polite'}
          variant="secondary"
          style={styles.message}
        >
          {title ? <Text variant="secondaryStrong">{`${title} `}</Text> : null}
          {message.split(CODE_SPAN_PATTERN).map((segment, index) =>
            index % 2 === 0 ? (
              segment
            ) : (
              <Text key={index} variant="codeStrong">
                {segment}
              </Text>
            ),
          )}
        </Text>
      </View>
      {action && <Button isCompact variant="plain" {...action} style={isLargeText && styles.stackedAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end', marginTop: -SPACING.sm },
});
