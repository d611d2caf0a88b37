import type { Finding, RunResult } from '@pennant/shared';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { CommandBlock } from '../requests/CommandBlock';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SEVERITY_ORDER: readonly Finding['severity'][] = ['error', 'warn', 'info'];
const ICON_PROPS_BY_SEVERITY = {
  error: { icon: CircleX, color: 'danger' },
  warn: { icon: TriangleAlert, color: 'warningText' },
  info: { icon: Info, color: 'primary' },
} as const;

function FindingRow({ finding, onPress }: { finding: Finding; onPress?: () => void }) {
  const { t } = useTranslation('result');
  const content = (
    <>
      <View role="img" aria-label={t(`severity.${finding.severity}`)} style={styles.icon}>
        <Icon {...ICON_PROPS_BY_SEVERITY[finding.severity]} />
      </View>
      <View style={styles.text}>
        <Text>{finding.text}</Text>
        {finding.file ? (
          <Text variant="code" color={onPress ? 'primary' : 'textTertiary'}>
            {finding.file}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.finding}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.finding}>{content}</View>
  );
}

/** A finding about a changed file opens that file's diff. */
export function FindingList({
  result,
  onOpenFile,
}: {
  result: RunResult;
  onOpenFile: (path: string) => void;
}) {
  const { t } = useTranslation('result');
  const findings = SEVERITY_ORDER.flatMap((severity) =>
    result.findings.filter((finding) => finding.severity === severity),
  );
  return findings.length === 0 ? null : (
    <Section label={t('findings')}>
      <ListGroup>
        {findings.map((finding) => {
          const changedFile = result.files.find(({ path }) => path === finding.file);
          return (
            <FindingRow
              key={finding.id}
              finding={finding}
              onPress={changedFile && (() => onOpenFile(changedFile.path))}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function SkippedRequestList({ requests }: { requests: RunResult['skippedRequests'] }) {
  const { t } = useTranslation('result');
  return requests.length === 0 ? null : (
    <Section label={t('skipped')}>
      <ListGroup>
        {requests.map(({ id, action, detail }) => (
          <View key={id} style={styles.skippedRequest}>
            <Text>{action}</Text>
            <CommandBlock command={detail} numberOfLines={4} />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', gap: SPACING.sm, minHeight: SIZES.touchTarget, padding: SPACING.md },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
  skippedRequest: { gap: SPACING.sm, padding: SPACING.md },
});
