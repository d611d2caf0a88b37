import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNote } from '../../hooks/use-note';
import { useServer } from '../../hooks/use-servers';
import { formatTimeAgo } from '../../locales/format';
import type { NoteParams } from '../../navigation/routes';
import { getErrorMessage } from '../../services/error-message';
import { showToast } from '../../stores/toast-store';
import { CompactHeader } from '../layout/CompactHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { StaleDataBanner } from '../servers/StaleDataBanner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { IconButton } from '../ui/IconButton';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { NoteContent } from './NoteContent';

interface NoteViewProps extends NoteParams {
  onOpenNote: (noteId: string) => void;
  onClose: () => void;
}

export function NoteView({ serverId, noteId, onOpenNote, onClose }: NoteViewProps) {
  const { t } = useTranslation(['notes', 'common']);
  const serverName = useServer(serverId)?.name ?? '';
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const { query, isMissing, deletion, deleteNote } = useNote(serverId, noteId, () => {
    showToast(t('note.deleted'), 'success');
    onClose();
  });
  const note = isMissing ? undefined : query.data;
  const retryQuery = () => void query.refetch();

  function renderBody() {
    if (isMissing) {
      return (
        <EmptyState artwork="search" title={t('note.missing.title')} message={t('note.missing.message')} />
      );
    }
    if (!note) {
      return query.error ? (
        <ErrorState
          message={getErrorMessage(query.error)}
          onRetry={retryQuery}
          isRetrying={query.isFetching}
        />
      ) : (
        <>
          <Skeleton width="60%" height={28} />
          <SkeletonList />
        </>
      );
    }
    return (
      <>
        {query.error && (
          <StaleDataBanner
            machineName={serverName}
            error={query.error}
            updatedAt={query.dataUpdatedAt}
            isRetrying={query.isFetching}
            onRetry={retryQuery}
          />
        )}
        <NoteContent note={note} onOpenNote={onOpenNote} />
      </>
    );
  }

  return (
    <ScrollScreen
      header={
        <CompactHeader
          title={note?.project ?? t('note.title')}
          subtitle={
            note
              ? t('note.subtitle', { server: serverName, time: formatTimeAgo(note.updatedAt) })
              : serverName
          }
          actions={
            note && (
              <IconButton icon={Trash} label={t('note.delete')} onPress={() => setIsConfirmOpen(true)} />
            )
          }
        />
      }
    >
      {renderBody()}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        title={t('note.deleteTitle')}
        message={t('note.deleteMessage', { title: note?.title })}
        confirmLabel={t('common:delete')}
        onConfirm={deleteNote}
        isPending={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      />
    </ScrollScreen>
  );
}
