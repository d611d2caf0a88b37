import {
  type AllowRule,
  ApiError,
  type Attachment,
  type AutonomyPolicy,
  type Device,
  type Machine,
  type ModelPrice,
  type PushStatus,
  type Repo,
  type RepoSettings,
  type Schedule,
  type UsageRecord,
} from '@pennant/shared';

import type { DemoClock } from './demo-clock';
import type { DemoEventHub } from './demo-event-hub';

export interface DemoNote {
  id: string;
  project: string;
  title: string;
  body: string;
  updatedAt: string;
}

/** Everything that one demo server stores, apart from its sessions. */
export interface DemoState {
  clock: DemoClock;
  eventHub: DemoEventHub;
  homeDirectory: string;
  machine: Machine;
  devices: Device[];
  repos: Repo[];
  repoSettings: Map<string, RepoSettings>;
  policy: AutonomyPolicy;
  allowRules: AllowRule[];
  schedules: Schedule[];
  notes: DemoNote[];
  usageRecords: UsageRecord[];
  priceOverrides: Map<string, ModelPrice>;
  attachments: (Attachment & { base64Data: string })[];
  recentPrompts: string[];
  pushStatus: PushStatus;
}

let lastIdNumber = 0;

export function createId(prefix: string): string {
  lastIdNumber += 1;
  return `${prefix}-${lastIdNumber}`;
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new ApiError('not_found', `id ${id} does not exist`);
  }
  return item;
}

export function removeById<Item extends { id: string }>(items: Item[], id: string): void {
  items.splice(items.indexOf(getById(items, id)), 1);
}

export function getRepo(state: DemoState, path: string): Repo {
  const repo = state.repos.find((candidate) => candidate.path === path);
  if (!repo) {
    throw new ApiError('repo_not_found', `repo ${path} is not a repository of this server`);
  }
  return repo;
}

export function getAttachments(state: DemoState, attachmentIds: string[] = []): Attachment[] {
  return attachmentIds.map((id) => ({ id, mediaType: getById(state.attachments, id).mediaType }));
}
