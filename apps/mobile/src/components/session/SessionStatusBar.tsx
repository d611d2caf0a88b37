import type { Session } from '@pennant/shared';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatUsd } from '../../locales/format';
import { SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ContextBar } from '../ui/ContextBar';
import { SessionStatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

const MIN_WIDTH_FOR_CONTEXT_LABEL = 380;
const MAX_DETAILS_LENGTH_FOR_CONTEXT_LABEL = 20;

export function SessionStatusBar({ session }: { session: Session }) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const details = [
    t('spend', { modelName: session.modelName, spend: formatUsd(session.spendUsd) }),
    session.gateEnabled && t('gateOn'),
    session.launchSource === 'external' && t('fromTerminal'),
  ]
    .filter(Boolean)
    .join(' · ');
  const hasContextLabel =
    details.length <= MAX_DETAILS_LENGTH_FOR_CONTEXT_LABEL &&
    width / fontScale >= MIN_WIDTH_FOR_CONTEXT_LABEL;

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

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: SIZES.hairline,
    borderBottomColor: colors.divider,
  },
  details: { flexGrow: 1, flexBasis: 100 },
}));
