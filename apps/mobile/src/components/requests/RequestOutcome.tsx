import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const APPEARANCE_BY_STATUS = {
  approved: { icon: Check, color: 'success', fill: 'successMuted' },
  answered: { icon: Check, color: 'success', fill: 'successMuted' },
  denied: { icon: X, color: 'danger', fill: 'dangerMuted' },
  expired: { icon: Clock, color: 'textSecondary', fill: 'surfaceMuted' },
} as const;

interface RequestOutcomeProps {
  status: keyof typeof APPEARANCE_BY_STATUS;
  isAlreadyHandled: boolean;
}

export function RequestOutcome({ status, isAlreadyHandled }: RequestOutcomeProps) {
  const { t } = useTranslation('requests');
  const { colors } = useTheme();
  const { icon, color, fill } = APPEARANCE_BY_STATUS[status];
  const statusText = t(`outcome.${status}`);
  const text =
    isAlreadyHandled && status !== 'expired'
      ? t('outcome.alreadyHandled', { status: statusText })
      : statusText;

  useAnnouncement(text);

  return (
    <View style={[styles.outcome, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
