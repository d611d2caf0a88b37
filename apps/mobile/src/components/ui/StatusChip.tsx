import type { SessionStatus } from '@pennant/shared';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Drawn in a 10 by 10 view box. */
const SHAPE_PATHS = {
  circle: 'M1 5a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z',
  ring: 'M.5 5a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0ZM2.4 5a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0-5.2 0Z',
  triangle: 'M5 .5 9.8 9H.2Z',
  square: 'M1 1h8v8H1Z',
  diamond: 'M5 0l5 5-5 5-5-5Z',
  pause: 'M1.5 1h2.5v8H1.5ZM6 1h2.5v8H6Z',
  dash: 'M.5 3.7h9v2.6h-9Z',
};

const COLOR_BY_TONE = {
  neutral: 'textTertiary',
  primary: 'primary',
  success: 'success',
  danger: 'danger',
  warning: 'onWarning',
} satisfies Record<string, ColorName>;

interface StatusChipProps {
  label: string;
  /** `warning` is the only filled tone. */
  tone: keyof typeof COLOR_BY_TONE;
  shape?: keyof typeof SHAPE_PATHS;
  /** Replaces `shape`. */
  icon?: LucideIcon;
}

export function StatusChip({ label, tone, shape = 'circle', icon }: StatusChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = COLOR_BY_TONE[tone];
  return (
    <View style={[styles.chip, tone === 'warning' && styles.filled]}>
      {icon ? (
        <Icon icon={icon} size={14} color={color} />
      ) : (
        <Svg width={9} height={9} viewBox="0 0 10 10" aria-hidden>
          <Path d={SHAPE_PATHS[shape]} fill={colors[color]} fillRule="evenodd" />
        </Svg>
      )}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.5} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const CHIP_BY_STATUS: Record<SessionStatus, Omit<StatusChipProps, 'label'>> = {
  starting: { tone: 'primary', shape: 'ring' },
  running: { tone: 'primary', shape: 'circle' },
  waiting_permission: { tone: 'warning', shape: 'triangle' },
  waiting_answer: { tone: 'warning', shape: 'triangle' },
  idle: { tone: 'neutral', shape: 'pause' },
  finished: { tone: 'success', shape: 'square' },
  failed: { tone: 'danger', shape: 'diamond' },
  stopped: { tone: 'neutral', shape: 'dash' },
};

export function SessionStatusChip({ status }: { status: SessionStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`status.${status}`)} {...CHIP_BY_STATUS[status]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1, paddingVertical: 1 },
  filled: { paddingHorizontal: 6, borderRadius: RADIUS.chip, backgroundColor: colors.warning },
}));
