import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { Skeleton } from '../ui/Skeleton';

export function TranscriptSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <View style={styles.bubble}>
        <Skeleton width="70%" height={60} />
      </View>
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton height={SIZES.touchTarget} />
      <Skeleton height={SIZES.touchTarget} />
      <Skeleton width="80%" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, overflow: 'hidden', padding: SPACING.lg },
  bubble: { alignItems: 'flex-end' },
});
