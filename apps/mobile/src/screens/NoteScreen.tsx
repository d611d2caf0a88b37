import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { NoteView } from '../components/notes/NoteView';
import type { RootStackParamList } from '../navigation/routes';

export function NoteScreen({ route, navigation }: NativeStackScreenProps<RootStackParamList, 'Note'>) {
  return (
    <NoteView
      {...route.params}
      onOpenNote={(noteId) => navigation.push('Note', { serverId: route.params.serverId, noteId })}
      onClose={() => navigation.goBack()}
    />
  );
}
