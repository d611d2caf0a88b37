import type { TerminalSize } from '@pennant/shared';
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompactHeader } from '../components/layout/CompactHeader';
import { Screen } from '../components/layout/Screen';
import { readTerminalText } from '../components/terminal/read-terminal-text';
import { TerminalInput } from '../components/terminal/TerminalInput';
import { TerminalOutput } from '../components/terminal/TerminalOutput';
import { TerminalStatus } from '../components/terminal/TerminalStatus';
import { IconButton } from '../components/ui/IconButton';
import { useCopyText } from '../hooks/use-copy-text';
import { useServer } from '../hooks/use-servers';
import { useTerminal } from '../hooks/use-terminal';
import type { RootStackParamList } from '../navigation/routes';

export function TerminalScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Terminal'>) {
  const { t } = useTranslation('terminal');
  const { serverId, sessionId } = route.params;
  const server = useServer(serverId)?.name;
  const copyText = useCopyText();
  const [size, setSize] = useState<TerminalSize | null>(null);
  const { client, connection, isConnected, reconnect } = useTerminal({
    serverId,
    sessionId,
    size,
    isFocused: useIsFocused(),
  });
  const location = sessionId === undefined ? 'home' : 'worktree';

  return (
    <Screen
      maxWidth="100%"
      header={
        <CompactHeader
          title={t('title')}
          subtitle={t(
            isConnected && connection.status === 'connecting'
              ? 'subtitle.connecting'
              : `subtitle.${location}`,
            { server },
          )}
          actions={
            <IconButton
              icon={Copy}
              label={t('copyOutput')}
              onPress={() => copyText(readTerminalText(client.emulator.buffer.active))}
            />
          }
        />
      }
      footer={<TerminalInput client={client} isAttached={isConnected && connection.status === 'attached'} />}
    >
      <TerminalOutput client={client} onSizeChange={setSize} />
      <TerminalStatus connection={connection} isConnected={isConnected} onReconnect={reconnect} />
    </Screen>
  );
}
