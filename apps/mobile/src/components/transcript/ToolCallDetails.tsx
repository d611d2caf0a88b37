import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../locales/format';
import { SPACING } from '../../theme/metrics';
import { DiffHeader, DiffView } from '../diff/DiffView';
import { Markdown } from '../ui/Markdown';
import { Text } from '../ui/Text';
import { OutputText } from './OutputText';
import { getToolDurationMs } from './tool-status';
import type { ToolRow } from './transcript-rows';

/** Longer text is paged by OutputText. */
const MAX_PROSE_LENGTH = 1500;

function DetailSection({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** False when the output only confirms or repeats what the chip already shows. */
function hasInformativeOutput({ toolCalls: [{ call, result }], nestedEvents }: ToolRow): boolean {
  const isConfirmation = call.payload.toolKind === 'todo' || Boolean(call.payload.diffs?.length);
  const isRepeated = nestedEvents.some((event) => event.kind === 'assistant' && event.text === result?.text);
  return result?.payload.isError === true || !(isConfirmation || isRepeated);
}

export function ToolCallDetails({ row, children }: { row: ToolRow; children?: ReactNode }) {
  const { t } = useTranslation('transcript');
  const [toolCall] = row.toolCalls;
  const { call, result } = toolCall;
  const { diffs = [], toolKind } = call.payload;
  const { allowedBy, exitCode } = result?.payload ?? {};
  const durationMs = getToolDurationMs(toolCall);
  const isShortProse = ({ text }: { text: string }) =>
    toolKind === 'subagent' && text.length <= MAX_PROSE_LENGTH;
  const footnotes = [
    allowedBy && t(`tool.allowedBy.${allowedBy}`),
    exitCode && t('tool.exitCode', { exitCode }),
    durationMs !== null && (durationMs < 1000 ? t('tool.underOneSecond') : formatDuration(durationMs)),
  ].filter(Boolean);

  return (
    <>
      {diffs.map((diff, index) => (
        <Fragment key={index}>
          {diffs.length > 1 && <DiffHeader diff={diff} />}
          <DiffView diff={diff} />
        </Fragment>
      ))}
      {diffs.length === 0 && call.text !== '' && (
        <DetailSection label={t('tool.input')}>
          {toolKind === 'plan' || toolKind === 'todo' || isShortProse(call) ? (
            <Markdown markdown={call.text} />
          ) : (
            <OutputText event={call} />
          )}
        </DetailSection>
      )}
      {children}
      {result && hasInformativeOutput(row) && (
        <DetailSection label={t('tool.output')}>
          {result.text === '' ? (
            <Text variant="secondary" color="textTertiary">
              {t('tool.noOutput')}
            </Text>
          ) : isShortProse(result) ? (
            <Markdown markdown={result.text} />
          ) : (
            <OutputText event={result} color="textSecondary" />
          )}
        </DetailSection>
      )}
      <Text variant="secondary" color="textTertiary" style={styles.footnotes}>
        {result ? footnotes.join(' · ') : t('tool.noResult')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  footnotes: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
