import type { Session } from '@pennant/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatUsd } from '../../locales/format';
import { SPACING } from '../../theme/metrics';
import { ContextBar } from '../ui/ContextBar';
import { SessionStatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

const NO_BREAK_SPACE = '\u00a0';
/** Estimates, in points: a character of the details, and everything else in the bar with the label shown. */
const CHARACTER_WIDTH = 5.9;
const FIXED_CONTENT_WIDTH = 252;

export function SessionStatusBar({ session }: { session: Session }) {
  const { t } = useTranslation('session');
  const { width, fontScale } = useWindowDimensions();
  const details = [
    session.modelName,
    t('spend', { spend: formatUsd(session.spendUsd) }),
    session.gateEnabled && t('gateOn'),
    session.launchSource === 'external' && t('fromTerminal'),
  ]
    .flatMap((detail) => (detail ? detail.replace(/ /g, NO_BREAK_SPACE) : []))
    .join(' · ');
  const hasContextLabel = FIXED_CONTENT_WIDTH + details.length * CHARACTER_WIDTH <= width / fontScale;

  return (
    <View style={styles.bar}>
      <SessionStatusChip status={session.status} />
      <Text variant="secondary" color="textTertiary" maxFontSizeMultiplier={1.3} style={styles.details}>
        {details}
      </Text>
      {hasContextLabel && (
        <Text aria-hidden variant="secondary" color="textTertiary">
          {t('context')}
        </Text>
      )}
      <ContextBar percent={session.contextUsedPct} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  details: { flexGrow: 1, flexBasis: 100, marginLeft: 2 },
});
