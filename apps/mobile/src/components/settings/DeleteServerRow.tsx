import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../hooks/show-error-toast';
import { useDeleteServer } from '../../hooks/use-delete-server';
import { useServerStatus } from '../../hooks/use-server-status';
import type { Server } from '../../stores/server-store';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

export function DeleteServerRow({ server }: { server: Server }) {
  const { t } = useTranslation('settings');
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const status = useServerStatus(server.id);
  const deleteServer = useDeleteServer(server);

  // Deleting unmounts this screen, so it starts only once the native sheet has closed.
  function deleteIfConfirmed() {
    if (sheetState === 'confirmed') {
      deleteServer.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        title={t('delete.action')}
        isPending={deleteServer.isPending}
        onPress={() => setSheetState('open')}
      />
      <ConfirmSheet
        isDestructive
        isOpen={sheetState === 'open'}
        title={t('delete.title', { name: server.name })}
        message={t(status === 'offline' ? 'delete.messageOffline' : 'delete.message')}
        confirmLabel={t('delete.confirm')}
        onClose={() => setSheetState('closed')}
        onConfirm={() => setSheetState('confirmed')}
        onClosed={deleteIfConfirmed}
      />
    </>
  );
}
