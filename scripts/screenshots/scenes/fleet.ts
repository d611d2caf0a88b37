import {
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  failRequests,
  fill,
  press,
  pressKey,
  restartApp,
  type Scenes,
  scrollToEnd,
  switchToTablet,
  waitForText,
} from '../steps';
import { lengthenSession } from './long-content';

const openTerminal = press('Open a terminal on studio');

export const FLEET_SCENES: Scenes = {
  fleet: [enterDemo],
  'fleet-end': [enterDemo, scrollToEnd],
  'fleet-waking': [enterDemo, scrollToEnd, press('Wake attic-pi')],
  'fleet-question': [enterDemo, press('Request 1 of', 'Request 2 of')],
  'fleet-server-filter': [enterDemo, press('Server')],
  'fleet-no-match': [enterDemo, press('Waiting', 'Server', 'attic-pi')],
  'fleet-split': [switchToTablet, enterDemo, press('Rebase the payments branch')],
  'fleet-loading': [failRequests('all', 'unresponsive'), connectServers],
  'fleet-empty': [changeResponse('listSessions', () => []), connectServers],
  'fleet-error': [failRequests('studio', 'unauthorized'), failRequests('rack', 'refused'), connectServers],
  'fleet-offline': [connectServers, waitForText('Fix checkout'), failRequests('all', 'refused'), restartApp],
  'fleet-long': [changeResponse('listSessions', (sessions) => sessions.map(lengthenSession)), connectServers],

  search: [enterDemo, press('Search sessions')],
  'search-empty': [
    enterDemo,
    press('Search sessions'),
    fill('Title, prompt, repo or branch', 'kubernetes'),
    waitForText('No sessions found'),
  ],
  ...createRequestScenes('search', 'searchSessions', [press('Search sessions')]),

  terminal: [
    enterDemo,
    openTerminal,
    fill('Terminal input', 'git log'),
    pressKey('Enter'),
    fill('Terminal input', 'npm test'),
    pressKey('Enter'),
  ],
  'terminal-offline': [connectServers, openTerminal],
};
