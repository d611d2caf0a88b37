import { MAX_NAME_LENGTH, type Session } from '@pennant/shared';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Cpu from 'lucide-react-native/icons/cpu';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDiff from 'lucide-react-native/icons/file-diff';
import Hand from 'lucide-react-native/icons/hand';
import Monitor from 'lucide-react-native/icons/monitor';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { getErrorMessage } from '../../services/error-message';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { createTextSchema } from '../ui/text-schema';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { ArchiveSheet } from './ArchiveSheet';
import { ModelSheet } from './ModelSheet';
import { RateLimitList } from './RateLimitList';
import { ReleaseSheet } from './ReleaseSheet';
import { listSessionActions, type SessionAction } from './session-actions';

const ICON_BY_ACTION = {
  result: FileDiff,
  terminal: SquareTerminal,
  rename: Pencil,
  model: Cpu,
  release: Monitor,
  archive: Archive,
  stop: CircleStop,
};

interface SessionMenuProps {
  serverId: string;
  session: Session;
  machineName: string;
  onArchived: () => void;
}

/** Memoized, so that a transcript event does not render its sheets again. */
export const SessionMenu = memo(function SessionMenu({
  serverId,
  session,
  machineName,
  onArchived,
}: SessionMenuProps) {
  const { t } = useTranslation(['session', 'common']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<SessionAction | 'menu' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const gateUpdate = useServerMutation(serverId, 'setSessionGate');
  const titleUpdate = useServerMutation(serverId, 'updateSession', { onSuccess: closeSheet });
  const stopRequest = useServerMutation(serverId, 'stopSession', { onSuccess: closeSheet });
  const sessionId = session.id;
  const params = { id: sessionId };

  function runAction(action: SessionAction) {
    if (action === 'result') {
      navigation.navigate('Result', { serverId, sessionId });
    } else if (action === 'terminal') {
      navigation.navigate('Terminal', { serverId, sessionId });
    } else {
      setOpenSheet(action);
    }
  }

  const items: MenuItem[] = listSessionActions(session).map((action) => ({
    label: t(`menu.${action}`),
    icon: ICON_BY_ACTION[action],
    isDestructive: action === 'stop',
    onPress: () => runAction(action),
  }));

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu.open')} onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={session.title}
        items={items}
        footer={<RateLimitList serverId={serverId} agentType={session.agentType} />}
      >
        {session.archivedAt === null && (
          <Section error={gateUpdate.error ? getErrorMessage(gateUpdate.error) : undefined}>
            <ListGroup>
              <SwitchRow
                icon={Hand}
                title={t('menu.gate')}
                subtitle={t('menu.gateDescription')}
                value={session.gateEnabled}
                isPending={gateUpdate.isPending}
                onValueChange={(enabled) => gateUpdate.mutate({ params, body: { enabled } })}
              />
            </ListGroup>
          </Section>
        )}
      </MenuSheet>
      <TextPromptSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('rename.title')}
        submitLabel={t('common:save')}
        field={{ label: t('rename.label'), selectTextOnFocus: true }}
        initialText={session.title}
        schema={createTextSchema(MAX_NAME_LENGTH)}
        onSubmit={(title) => titleUpdate.mutate({ params, body: { title } })}
        isPending={titleUpdate.isPending}
        error={titleUpdate.error}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'stop'}
        onClose={closeSheet}
        onClosed={stopRequest.reset}
        title={t('stop.title')}
        message={t('stop.description')}
        confirmLabel={t('stop.confirm')}
        onConfirm={() => stopRequest.mutate({ params })}
        isPending={stopRequest.isPending}
        error={stopRequest.error ? getErrorMessage(stopRequest.error) : undefined}
      />
      <ModelSheet isOpen={openSheet === 'model'} onClose={closeSheet} serverId={serverId} session={session} />
      <ReleaseSheet
        isOpen={openSheet === 'release'}
        onClose={closeSheet}
        serverId={serverId}
        sessionId={sessionId}
        machineName={machineName}
      />
      <ArchiveSheet
        isOpen={openSheet === 'archive'}
        onClose={closeSheet}
        serverId={serverId}
        sessionId={sessionId}
        onArchived={onArchived}
      />
    </>
  );
});
