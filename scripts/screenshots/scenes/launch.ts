import {
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  failRequests,
  fill,
  press,
  type Scenes,
  scrollToEnd,
} from '../steps';
import { LONG_NAME, LONG_TITLE } from './long-content';

const openLaunch = press('Launch a session');
const openSchedules = press('Schedules');
const fillPrompt = fill(
  'Prompt',
  'Totals are off by a cent on multi-item carts. Find the cause, fix it and add tests.',
);

export const LAUNCH_SCENES: Scenes = {
  launch: [enterDemo, openLaunch, fillPrompt],
  'launch-options': [enterDemo, openLaunch, press('Run unattended'), scrollToEnd],
  'launch-repo': [enterDemo, openLaunch, press('Repo')],
  'launch-model': [enterDemo, openLaunch, press('Model')],
  'launch-recent-prompts': [enterDemo, openLaunch, press('Recent prompts')],
  'launch-start-time': [enterDemo, openLaunch, press('Start', 'Later')],
  'launch-offline': [enterDemo, openLaunch, press('attic-pi')],
  'launch-empty': [
    changeResponse('listRepos', () => []),
    changeResponse('listModels', () => []),
    connectServers,
    openLaunch,
  ],
  ...createRequestScenes('launch', 'listRepos', [openLaunch]),
  'launch-failed': [
    failRequests('launchSession', 'internal_error'),
    connectServers,
    openLaunch,
    fillPrompt,
    press('Launch on'),
  ],
  'launch-long': [
    changeResponse('listRepos', (repos) =>
      repos.map((repo) => ({ ...repo, name: LONG_NAME, branch: LONG_NAME })),
    ),
    connectServers,
    openLaunch,
    fill('Prompt', `${LONG_TITLE}. `.repeat(200)),
  ],
  'worktree-setup': [enterDemo, openLaunch, press('Worktree set-up')],
  ...createRequestScenes('worktree-setup', 'getRepoSettings', [openLaunch, press('Worktree set-up')]),

  schedules: [enterDemo, openSchedules],
  'schedules-menu': [enterDemo, openSchedules, press('Tomorrow')],
  'schedules-cancel': [enterDemo, openSchedules, press('Tomorrow', 'Cancel schedule')],
  'schedules-edit': [enterDemo, openSchedules, press('Tomorrow', 'Edit')],
  'schedules-empty': [changeResponse('listSchedules', () => []), connectServers, openSchedules],
  ...createRequestScenes('schedules', 'listSchedules', [openSchedules]),
};
