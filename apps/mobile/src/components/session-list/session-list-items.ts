import { ACTIVE_SESSION_STATUSES, type Session, type SessionStatus } from '@pennant/shared';

import { getMachineKey, listOnlineSessions, type MachineEntry } from '../../services/machine-entries';

export const STATUS_FILTERS = ['all', 'waiting', 'running', 'done'] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface SessionFilter {
  status: StatusFilter;
  serverId: string | null;
}

export const DEFAULT_SESSION_FILTER: SessionFilter = { status: 'all', serverId: null };

/** A machine shows all of its active sessions, and ended ones up to this total, until it is expanded. */
export const COLLAPSED_SESSION_COUNT = 8;

const FILTER_BY_STATUS: Record<SessionStatus, StatusFilter> = {
  waiting_permission: 'waiting',
  waiting_answer: 'waiting',
  starting: 'running',
  running: 'running',
  idle: 'done',
  finished: 'done',
  failed: 'done',
  stopped: 'done',
};

export type SessionListItem = { key: string; entry: MachineEntry } & (
  | { type: 'machine' | 'loading' | 'empty' }
  | { type: 'session'; session: Session; isFirst: boolean; isLast: boolean }
  | { type: 'more'; hiddenCount: number }
);

export function countOnlineSessions(entries: MachineEntry[], status: StatusFilter): number {
  return listOnlineSessions(entries).filter((session) => FILTER_BY_STATUS[session.status] === status).length;
}

export function findRunningSession(entries: MachineEntry[]) {
  return entries
    .filter(({ status }) => status === 'online')
    .flatMap(({ serverId, sessions }) =>
      sessions.filter(({ status }) => status === 'running').map(({ id }) => ({ serverId, sessionId: id })),
    )[0];
}

/** Waiting, then running, then done. The times that it uses do not change while an agent works. */
function sortSessions(sessions: Session[]): Session[] {
  return sessions
    .map((session) => ({
      session,
      rank: STATUS_FILTERS.indexOf(FILTER_BY_STATUS[session.status]),
      time: Date.parse(session.endedAt ?? session.startedAt),
    }))
    .sort((a, b) => a.rank - b.rank || b.time - a.time)
    .map(({ session }) => session);
}

function createMachineItems(
  entry: MachineEntry,
  status: StatusFilter,
  isExpanded: boolean,
): SessionListItem[] {
  const machineKey = getMachineKey(entry);
  const header: SessionListItem = { type: 'machine', key: machineKey, entry };
  const sessions = sortSessions(
    entry.sessions.filter((session) => status === 'all' || FILTER_BY_STATUS[session.status] === status),
  );

  if (sessions.length === 0) {
    if (status !== 'all') return [];
    if (entry.status === 'offline') return [header];
    const type = entry.machine ? 'empty' : 'loading';
    return [header, { type, key: `${machineKey}/${type}`, entry }];
  }

  const activeCount = sessions.filter((session) => ACTIVE_SESSION_STATUSES.includes(session.status)).length;
  const visibleSessions = isExpanded
    ? sessions
    : sessions.slice(0, Math.max(activeCount, COLLAPSED_SESSION_COUNT));
  const hiddenCount = sessions.length - visibleSessions.length;
  const rows = visibleSessions.map((session, index): SessionListItem => ({
    type: 'session',
    key: `${entry.serverId}/${session.id}`,
    entry,
    session,
    isFirst: index === 0,
    isLast: index === sessions.length - 1,
  }));
  if (hiddenCount === 0) return [header, ...rows];
  return [header, ...rows, { type: 'more', key: `${machineKey}/more`, entry, hiddenCount }];
}

/** Flattens the machines, offline ones last, into the rows of one virtualized list. */
export function createSessionListItems(
  entries: MachineEntry[],
  filter: SessionFilter,
  expandedMachineKeys: readonly string[],
): SessionListItem[] {
  return entries
    .filter(({ serverId }) => filter.serverId === null || serverId === filter.serverId)
    .sort((a, b) => Number(a.status === 'offline') - Number(b.status === 'offline'))
    .flatMap((entry) =>
      createMachineItems(entry, filter.status, expandedMachineKeys.includes(getMachineKey(entry))),
    );
}
