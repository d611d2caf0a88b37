import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '../components/layout/SplitView';
import { NotesPane } from '../components/notes/NotesPane';
import { NoteView } from '../components/notes/NoteView';
import { useNoteBrowser } from '../components/notes/use-note-browser';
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
  const browser = useNoteBrowser();
  const [firstItem] = browser.items;
  const firstNote = firstItem && { serverId: firstItem.server.id, noteId: firstItem.id };
  const shownNote = servers.some(({ id }) => id === openedNote?.serverId) ? openedNote : firstNote;
  const selection = isWideLayout ? shownNote : undefined;
  const selectedKey = selection ? getNoteKey(selection.serverId, selection.noteId) : undefined;
  const openNote = (params: NoteParams) =>
    isWideLayout ? setOpenedNote(params) : navigation.navigate('Note', params);
  // Keeps the panes still while a search passes through text that matches nothing.
  const placeholder = browser.isSearching ? (
    <EmptyState artwork="graph" title={t('noSelection.title')} message={t('noSelection.message')} />
  ) : null;

  return (
    <SplitView
      narrowPane={browser.viewMode === 'graph' ? 'detail' : 'list'}
      list={
        <NotesPane
          browser={browser}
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
          placeholder
        )
      }
    />
  );
}
