import {
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  failRequests,
  fill,
  press,
  restartApp,
  type Scenes,
  switchToTablet,
  waitForText,
} from '../steps';
import { LONG_NAME, LONG_PATH, LONG_TITLE } from './long-content';

const openNotes = press('Brain');
const openNote = press('Brain', 'Money rounding');

export const NOTE_SCENES: Scenes = {
  brain: [enterDemo, openNotes],
  'brain-search': [
    enterDemo,
    openNotes,
    fill('Search notes', 'rounding'),
    waitForText('Currencies without cents'),
  ],
  'brain-no-match': [
    enterDemo,
    openNotes,
    fill('Search notes', 'kubernetes'),
    waitForText('No note matches'),
  ],
  'brain-graph': [enterDemo, press('Brain', 'Graph')],
  'brain-split': [switchToTablet, enterDemo, openNote],
  'brain-empty': [changeResponse('searchNotes', () => []), connectServers, openNotes],
  ...createRequestScenes('brain', 'searchNotes', [openNotes]),

  note: [enterDemo, openNote],
  'note-delete': [enterDemo, openNote, press('Delete note')],
  ...createRequestScenes('note', 'getNote', [openNote]),
  'note-offline': [
    connectServers,
    openNote,
    waitForText('Linked from'),
    failRequests('all', 'refused'),
    restartApp,
    openNote,
  ],
  'note-long': [
    changeResponse('getNote', (note) => ({
      ...note,
      project: LONG_NAME,
      title: LONG_TITLE,
      body: `## Where\n\n\`${LONG_PATH}\`\n\n| Currency | Minor unit |\n| --- | --- |\n| USD | cent |\n\n> ${LONG_TITLE}\n\n${note.body}`,
    })),
    connectServers,
    openNote,
  ],
};
