import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { cleanTerminalOutput, getTail } from './output-text';
import { useTranscriptContext } from './transcript-context';
import type { ShellRow } from './transcript-rows';

const INITIAL_LINE_COUNT = 16;
const LINE_PAGE_SIZE = 200;

/** A command that the user or the repository's set-up ran. It shows the end of the output, as a terminal does. */
export function ShellRun({ row }: { row: ShellRow }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { onExpand } = useTranscriptContext();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const command = row.events.find((event) => event.payload.phase === 'command');
  const exit = row.events.find((event) => event.payload.phase === 'exit');
  const output = row.events
    .filter((event) => event.payload.phase === 'output')
    .map((event) => event.text)
    .join('');
  const tail = getTail(output, lineCount);
  const exitCode = exit?.payload.exitCode;

  return (
    <View style={styles.run}>
      {command && (
        <Text selectable variant="code" color="codeText" style={styles.command}>
          <Text variant="codeStrong" color="codeAccent">
            {'$ '}
          </Text>
          {command.text}
        </Text>
      )}
      <View style={styles.output}>
        {tail.length < output.length && (
          <Button
            isCompact
            variant="text"
            label={t('shell.showEarlier')}
            onPress={() => {
              onExpand();
              setLineCount(lineCount + LINE_PAGE_SIZE);
            }}
          />
        )}
        {tail !== '' && (
          <Text selectable variant="code" color="textSecondary">
            {cleanTerminalOutput(tail)}
          </Text>
        )}
        <Text variant="secondaryMedium" color={!exit || exitCode === 0 ? 'textTertiary' : 'danger'}>
          {!exit && t('tool.status.running')}
          {exit && (exitCode === undefined ? t('tool.status.unfinished') : t('tool.exitCode', { exitCode }))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  run: {
    overflow: 'hidden',
    borderWidth: SIZES.hairline,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  command: { padding: SPACING.md, backgroundColor: colors.codeBackground },
  output: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
