import {
  attachScreenshot,
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  failRequests,
  fill,
  press,
  restartApp,
  type Scenes,
  scrollToEnd,
  scrollToStart,
  type Step,
  waitForText,
} from '../steps';
import { lengthenSession } from './long-content';

function openDemoSession(title: string): Step[] {
  return [enterDemo, press('Search sessions'), fill('Title, prompt, repo or branch', title), press(title)];
}

const waitingSession = openDemoSession('Fix checkout rounding');
const runningSession = openDemoSession('Migrate search');
const finishedSession = openDemoSession('Add partial refunds');
const questionSession = openDemoSession('Upgrade the job queue');
const openSavedSession = press('Fix checkout rounding');

export const SESSION_SCENES: Scenes = {
  'session-permission': waitingSession,
  'session-force-push': openDemoSession('Rebase the payments branch'),
  'session-deny-message': [...waitingSession, press('Deny with a message')],
  'session-question': [...questionSession, press('Finish them')],
  'session-multi-select': [...questionSession, press('Finish them', 'Answer', 'Invoices', 'Webhooks')],
  'session-plan': openDemoSession('Add gift cards'),
  'session-running': runningSession,
  'session-subagent': [...finishedSession, scrollToStart, press('Subagent')],
  'session-finished': finishedSession,
  'session-diff': [...waitingSession, press('Approve'), waitForText('Running the tests'), press('Edit')],
  'session-starting': openDemoSession('Retry failed requests'),
  'session-failed': openDemoSession('Audit provider versions'),
  'session-from-terminal': openDemoSession('Layout shift'),
  'session-attachment': [
    ...finishedSession,
    attachScreenshot,
    fill('Follow-up', 'The total is cut off here.'),
  ],
  'session-slash-commands': [...finishedSession, fill('Follow-up', '/')],
  'session-shell-confirm': [
    ...finishedSession,
    press('Shell mode'),
    fill('Shell command', 'git status'),
    press('Run command'),
  ],
  'session-shell-output': [
    ...finishedSession,
    press('Shell mode'),
    fill('Shell command', 'git status'),
    press('Run command', 'Run'),
  ],
  'session-menu': [...runningSession, press('Session menu')],
  'session-rename': [...runningSession, press('Session menu', 'Rename')],
  'session-model': [...runningSession, press('Session menu', 'Change model')],
  'session-stop': [...runningSession, press('Session menu', 'Stop')],
  'session-hand-over': [...runningSession, press('Session menu', 'Continue at the desk', 'Hand over')],
  'session-archive': [...finishedSession, press('Session menu', 'Archive')],
  'session-raise-cap': [...questionSession, press('Raise')],
  'session-asleep': [enterDemo, scrollToEnd, press('Drop false humidity readings')],
  ...createRequestScenes('session', 'listEvents', [press('Migrate search')]),
  'session-decision-error': [
    failRequests('decidePermission', 'refused'),
    connectServers,
    openSavedSession,
    press('Approve'),
  ],
  'session-offline': [
    connectServers,
    openSavedSession,
    waitForText('Reproduced'),
    failRequests('all', 'refused'),
    restartApp,
    openSavedSession,
  ],
  'session-long': [
    changeResponse('listSessions', (sessions) => sessions.map(lengthenSession)),
    changeResponse('getSession', lengthenSession),
    connectServers,
    openSavedSession,
  ],
};
