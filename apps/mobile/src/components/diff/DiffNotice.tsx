import type { FileDiff } from '@pennant/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';

function getNoticeKey({ isBinary, isTruncated, hunks }: FileDiff) {
  if (isBinary) {
    return 'diff.binary';
  }
  if (isTruncated) {
    return 'diff.truncated';
  }
  return hunks.length === 0 ? 'diff.noLineChanges' : null;
}

/** Says why a diff shows no lines, or not all of them. */
export function DiffNotice({ diff }: { diff: FileDiff }) {
  const { t } = useTranslation('transcript');
  const noticeKey = getNoticeKey(diff);
  return (
    noticeKey && (
      <Text variant="secondary" color="textTertiary" style={styles.notice}>
        {t(noticeKey)}
      </Text>
    )
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md } });
