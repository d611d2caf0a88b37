import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { getErrorMessage } from '../../services/error-message';
import { RequestError } from '../../services/request-error';
import { showToast } from '../../stores/toast-store';
import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const ignoredPathsSchema = z.array(z.string());

interface ArchiveSheetProps {
  serverId: string;
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onArchived: () => void;
}

/** Confirms archiving, then asks again if the server finds ignored files that removing the worktree would delete. */
export function ArchiveSheet({ serverId, sessionId, isOpen, onClose, onArchived }: ArchiveSheetProps) {
  const { t } = useTranslation('session');
  const [ignoredPaths, setIgnoredPaths] = useState<string[]>();
  const archival = useServerMutation(serverId, 'archiveSession', {
    onSuccess: () => {
      showToast(t('archive.done'), 'success');
      onClose();
    },
    onError: (error) => {
      if (error instanceof RequestError && error.code === 'worktree_has_ignored_files') {
        setIgnoredPaths(ignoredPathsSchema.catch([]).parse(error.details.ignoredPaths));
        archival.reset();
      }
    },
  });
  const archiveSession = (ignoredFiles?: 'keep' | 'delete') =>
    archival.mutate({ params: { id: sessionId }, body: { ignoredFiles } });
  const isDeleting = archival.isPending && archival.variables.body?.ignoredFiles === 'delete';

  function handleClosed() {
    if (archival.isSuccess) {
      onArchived();
    }
    setIgnoredPaths(undefined);
    archival.reset();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={t(ignoredPaths ? 'archive.ignoredTitle' : 'archive.title')}
      message={t(ignoredPaths ? 'archive.ignoredDescription' : 'archive.description')}
      confirmLabel={t(ignoredPaths ? 'archive.keep' : 'archive.confirm')}
      onConfirm={() => archiveSession(ignoredPaths && 'keep')}
      isPending={archival.isPending && !isDeleting}
      error={archival.error ? getErrorMessage(archival.error) : undefined}
    >
      {ignoredPaths && (
        <>
          <CodeBlock>{ignoredPaths.join('\n')}</CodeBlock>
          <Button
            variant="danger"
            label={t('archive.delete')}
            isPending={isDeleting}
            disabled={archival.isPending}
            onPress={() => archiveSession('delete')}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
