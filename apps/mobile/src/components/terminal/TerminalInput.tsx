import { MAX_TEXT_LENGTH } from '@pennant/shared';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '../../locales/format';
import type { TerminalClient } from '../../services/terminal/terminal-client';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { BACKSPACE, CONTROL_C, encodeArrowKey, encodeControlKey, encodeTextChange } from './terminal-input';
import { type TerminalKey, TerminalKeyBar } from './TerminalKeyBar';

/**
 * At a shell, the line is edited on the phone and sent with the next special key. In a full-screen
 * program, each keystroke is sent as it is typed.
 */
export function TerminalInput({ client, isAttached }: { client: TerminalClient; isAttached: boolean }) {
  const { t } = useTranslation('terminal');
  const isFullScreen = useStore(client.store, () => client.emulator.buffer.active.type === 'alternate');
  const [line, setLine] = useState({ text: '', isSent: false });
  const [isControlHeld, setIsControlHeld] = useState(false);
  // What was typed into a full-screen program is discarded when the program exits.
  const text = line.isSent && !isFullScreen ? '' : line.text;
  const unsentText = line.isSent ? '' : text;
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = isAttached && !isTooLong;

  function sendKey(sequence: string): void {
    if (!canSend) {
      return;
    }
    client.sendInput(unsentText);
    client.sendInput(sequence);
    setLine({ text: '', isSent: false });
    setIsControlHeld(false);
  }

  function changeText(newText: string): void {
    const keystrokes = encodeTextChange(text, newText);
    if (isControlHeld && keystrokes.length === 1) {
      sendKey(encodeControlKey(keystrokes));
    } else if (isFullScreen && isAttached && newText.length <= MAX_TEXT_LENGTH) {
      client.sendInput(line.isSent ? keystrokes : newText);
      setLine({ text: newText, isSent: true });
    } else if (!isFullScreen || !line.isSent) {
      setLine({ text: newText, isSent: false });
    }
  }

  function pressKey(key: TerminalKey): void {
    switch (key) {
      case 'control':
        return setIsControlHeld(!isControlHeld);
      case 'interrupt':
        return client.sendInput(CONTROL_C);
      case 'escape':
        return sendKey('\x1b');
      case 'tab':
        return sendKey('\t');
      default:
        return sendKey(encodeArrowKey(key, client.emulator.modes.applicationCursorKeysMode));
    }
  }

  return (
    <View style={styles.container}>
      <TerminalKeyBar isControlHeld={isControlHeld} disabled={!isAttached} onKeyPress={pressKey} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            isCode
            isLabelHidden
            label={t('input.label')}
            placeholder={t(isFullScreen ? 'input.fullScreenPlaceholder' : 'input.placeholder')}
            error={isTooLong ? t('input.tooLong', { limit: formatCount(MAX_TEXT_LENGTH) }) : undefined}
            value={text}
            onChangeText={changeText}
            onKeyPress={({ nativeEvent }) =>
              nativeEvent.key === 'Backspace' && text === '' && client.sendInput(BACKSPACE)
            }
            onSubmitEditing={() => sendKey('\r')}
            submitBehavior="submit"
            returnKeyType="send"
          />
        </View>
        <IconButton
          variant="primary"
          icon={CornerDownLeft}
          label={t('keyName.enter')}
          disabled={!canSend}
          onPress={() => sendKey('\r')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
});
