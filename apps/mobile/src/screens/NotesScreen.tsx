import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '../components/layout/SplitView';
import { NotesPane } from '../components/notes/NotesPane';
import { NoteView } from '../components/notes/NoteView';
import { EmptyState } from '../components/ui/EmptyState';
import { useIsWideLayout } from '../hooks/use-is-wide-layout';
import { getNoteKey } from '../hooks/use-note-search';
import { useServers } from '../hooks/use-servers';
import type { NoteParams } from '../navigation/routes';

export function NotesScreen() {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const servers = useServers();
  const [openedNote, setOpenedNote] = useState<NoteParams | null>(null);
  const selection = isWideLayout && servers.some(({ id }) => id === openedNote?.serverId) ? openedNote : null;
  const selectedKey = selection ? getNoteKey(selection.serverId, selection.noteId) : undefined;
  const openNote = (params: NoteParams) =>
    isWideLayout ? setOpenedNote(params) : navigation.navigate('Note', params);

  return (
    <SplitView
      list={
        <NotesPane
          selectedKey={selectedKey}
          onOpen={({ server, id }) => openNote({ serverId: server.id, noteId: id })}
        />
      }
      detail={
        selection ? (
          <NoteView
            key={selectedKey}
            {...selection}
            onOpenNote={(noteId) => openNote({ ...selection, noteId })}
            onClose={() => setOpenedNote(null)}
          />
        ) : (
          <EmptyState artwork="graph" title={t('noSelection.title')} message={t('noSelection.message')} />
        )
      }
    />
  );
}
