import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from '../ui/Text';

interface SetupStepProps {
  number: number;
  title: string;
  children: ReactNode;
}

export function SetupStep({ number, title, children }: SetupStepProps) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View accessible role="heading" aria-label={t('setup.step', { number, title })} style={styles.heading}>
        <View style={styles.badge}>
          <Text variant="secondaryStrong" color="onPrimary" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { gap: SPACING.md, paddingTop: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  title: { flex: 1 },
}));
