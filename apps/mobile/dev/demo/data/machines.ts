import type { AutonomyPolicy, Machine, Recurrence } from '@pennant/shared';

import type { SampleSession } from '../sessions/start-sample-session';
import { ATTIC_SESSIONS } from './attic-sessions';
import { ATTIC_NOTES, RACK_NOTES, type SampleNote, STUDIO_NOTES } from './notes';
import { RACK_SESSIONS } from './rack-sessions';
import { STUDIO_SESSIONS } from './studio-sessions';

export interface SampleMachine extends Pick<Machine, 'hostname' | 'os' | 'online'> {
  macAddress: string;
  homeDirectory: string;
  repoNames: string[];
  policy: Omit<AutonomyPolicy, 'pushAllowlist'>;
  /** Scales the usage history. */
  activityFactor: number;
  sessions: SampleSession[];
  notes: SampleNote[];
  /** Runs in the first repository, from tomorrow. */
  schedule?: { prompt: string; hour: number; recurrence: Recurrence };
  /** Always allowed in the first repository. */
  allowedCommands: string[];
}

export const SAMPLE_MACHINES: SampleMachine[] = [
  {
    hostname: 'studio',
    os: 'mac',
    online: true,
    macAddress: '02:00:00:00:00:01',
    homeDirectory: '/Users/demo',
    repoNames: ['storefront', 'docs-site'],
    policy: { tier: 'medium', spendCapUsd: 5 },
    activityFactor: 1,
    sessions: STUDIO_SESSIONS,
    notes: STUDIO_NOTES,
    allowedCommands: ['npx playwright install chromium', 'docker compose up --detach db'],
    schedule: {
      prompt: 'Run the full test suite, and fix any test that fails intermittently.',
      hour: 6,
      recurrence: 'daily',
    },
  },
  {
    hostname: 'rack',
    os: 'linux',
    online: true,
    macAddress: '02:00:00:00:00:02',
    homeDirectory: '/home/demo',
    repoNames: ['billing-api', 'infra'],
    policy: { tier: 'medium', spendCapUsd: 2 },
    activityFactor: 0.6,
    sessions: RACK_SESSIONS,
    notes: RACK_NOTES,
    allowedCommands: ['npm run db:seed'],
    schedule: {
      prompt: 'Update the dependencies that have a patch release, and run the tests.',
      hour: 22,
      recurrence: 'weekly',
    },
  },
  {
    hostname: 'attic-pi',
    os: 'pi',
    online: false,
    macAddress: '02:00:00:00:00:03',
    homeDirectory: '/home/demo',
    repoNames: ['home-sensors'],
    policy: { tier: 'safe', spendCapUsd: null },
    activityFactor: 0.1,
    sessions: ATTIC_SESSIONS,
    notes: ATTIC_NOTES,
    allowedCommands: [],
  },
];
