import type { RunResult } from '@pennant/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCount } from '../../locales/format';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { sumLineCounts } from '../diff/diff-rows';
import { LineCounts } from '../diff/LineCounts';
import { CommandBlock } from '../requests/CommandBlock';
import { BracketCard } from '../ui/BracketCard';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const GRADE_SIZE = 60;
const TONE_BY_OUTCOME = { passed: 'success', failed: 'danger', unknown: 'warning', none: 'primary' } as const;

function GradeBadge({ grade, result: { testEvidence, findings } }: { grade: string; result: RunResult }) {
  const { t } = useTranslation('result');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countFindings = (severity: string) =>
    findings.filter((finding) => finding.severity === severity).length;

  return (
    <>
      <Touchable
        aria-label={t('gradeLabel', { grade })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.grade}
      >
        <View style={[styles.gradeCircle, testEvidence?.outcome === 'failed' && styles.failingGrade]}>
          <Text variant="screenTitle" color="onPrimary">
            {grade}
          </Text>
        </View>
        <Text variant="secondary" color="textTertiary">
          {t('grade')}
        </Text>
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('gradeTitle', { grade })}>
        <Text variant="bodyStrong">{t(`evidence.${testEvidence?.outcome ?? 'none'}`)}</Text>
        {testEvidence && <CommandBlock command={testEvidence.command} />}
        <Text variant="bodyStrong">
          {t('gradeFindings', {
            errors: t('errorCount', { count: countFindings('error') }),
            warnings: t('warningCount', { count: countFindings('warn') }),
          })}
        </Text>
        <Text color="textSecondary">{t('gradeRubric')}</Text>
      </Sheet>
    </>
  );
}

export function ResultSummary({ result }: { result: RunResult }) {
  const { t } = useTranslation('result');
  const styles = useStyles();
  const outcome = result.testEvidence?.outcome ?? 'none';
  const fileCount = result.files.length;

  return (
    <BracketCard tone={TONE_BY_OUTCOME[outcome]} style={styles.card}>
      <View style={styles.totals}>
        {fileCount === 0 ? (
          <Text variant="headline">{t('noFilesChanged')}</Text>
        ) : (
          <>
            <Text variant="label" color="textTertiary">
              {t('filesChanged', { count: fileCount, formattedCount: formatCount(fileCount) })}
            </Text>
            <LineCounts variant="screenTitle" {...sumLineCounts(result.files)} />
          </>
        )}
        {(fileCount > 0 || outcome !== 'none') && (
          <Text variant="secondary" color={outcome === 'failed' ? 'danger' : 'textTertiary'}>
            {t(`evidence.${outcome}`)}
          </Text>
        )}
      </View>
      {result.grade !== undefined && <GradeBadge grade={result.grade} result={result} />}
    </BracketCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  totals: { flex: 1, gap: 2 },
  grade: {
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.xs,
  },
  failingGrade: { backgroundColor: colors.danger },
  gradeCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: GRADE_SIZE,
    height: GRADE_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
