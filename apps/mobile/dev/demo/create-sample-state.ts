import moment from 'moment';

import type { SampleMachine } from './data/machines';
import { createSampleUsage } from './data/usage';
import { createTimestamp, DAY_MS, type DemoClock, HOUR_MS } from './demo-clock';
import { DemoEventHub } from './demo-event-hub';
import { createSchedule } from './demo-schedules';
import { createId, type DemoState } from './demo-state';

const SUBNET = '192.168.1.0/24';
const SLEEP_DURATION_MS = 3 * HOUR_MS;
const NOTE_INTERVAL_MS = 19 * HOUR_MS;

export function createSampleState(sample: SampleMachine, clock: DemoClock): DemoState {
  const { hostname, os, online, macAddress, homeDirectory } = sample;
  const machineId = `demo-${hostname}`;
  const repos = sample.repoNames.map((name) => {
    const mainWorktree = { path: `${homeDirectory}/code/${name}`, branch: 'main' };
    return { ...mainWorktree, name, worktrees: [mainWorktree] };
  });
  const state: DemoState = {
    clock,
    eventHub: new DemoEventHub(),
    homeDirectory,
    machine: {
      id: machineId,
      hostname,
      os,
      online,
      wakeSupported: true,
      lastSeenAt: createTimestamp(online ? 0 : -SLEEP_DURATION_MS),
      networkInterfaces: [{ macAddress, subnet: SUBNET }],
    },
    devices: [
      {
        id: 'demo-phone',
        name: 'Personal phone',
        createdAt: createTimestamp(-40 * DAY_MS),
        lastSeenAt: createTimestamp(),
        isCurrent: true,
      },
      {
        id: 'demo-tablet',
        name: 'Tablet',
        createdAt: createTimestamp(-12 * DAY_MS),
        lastSeenAt: createTimestamp(-DAY_MS),
        isCurrent: false,
      },
    ],
    repos,
    repoSettings: new Map(),
    policy: { ...sample.policy, pushAllowlist: [] },
    allowRules: sample.allowedCommands.map((value, index) => ({
      id: createId('rule'),
      repo: repos[0]?.path ?? homeDirectory,
      kind: 'command',
      value,
      createdAt: createTimestamp(-(index + 2) * DAY_MS),
    })),
    schedules: [],
    notes: sample.notes.map(([project, title, body], index) => {
      return {
        id: createId('note'),
        project,
        title,
        body,
        updatedAt: createTimestamp(-(index + 0.2) * NOTE_INTERVAL_MS),
      };
    }),
    usageRecords: createSampleUsage(machineId, repos, sample.activityFactor),
    priceOverrides: new Map(),
    attachments: [],
    recentPrompts: [],
    pushStatus: { iosTransport: null, vapidPublicKey: '', registeredDeviceIds: [], lastDelivery: null },
  };
  if (sample.schedule && repos[0]) {
    const { prompt, hour, recurrence } = sample.schedule;
    const runAt = moment().add(1, 'day').startOf('day').hour(hour).toISOString();
    createSchedule(state, { repo: repos[0].path, prompt, model: 'sonnet', runAt, recurrence });
  }
  return state;
}
