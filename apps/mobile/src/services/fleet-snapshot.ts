import type { Machine, Session } from '@pennant/shared';
import { replaceEqualDeep } from '@tanstack/react-query';

/** One server's machines and its sessions that are not archived. */
export interface FleetSnapshot {
  machines: Machine[];
  sessions: Session[];
}

export function isNewerSession(session: Session, otherSession: Session): boolean {
  return Date.parse(session.updatedAt) > Date.parse(otherSession.updatedAt);
}

/** Adds or replaces `session`, or removes it when it is archived. An older version changes nothing. */
export function upsertSession(sessions: Session[], session: Session): Session[] {
  const current = sessions.find(({ id }) => id === session.id);
  if (current && isNewerSession(current, session)) return sessions;
  if (session.archivedAt !== null) return sessions.filter((other) => other !== current);
  return current ? sessions.map((other) => (other === current ? session : other)) : [session, ...sessions];
}

/** Reuses the equal items of `previous`. They are matched by id, so that a reorder keeps them too. */
function reuseEqualItems<Item extends { id: string }>(previous: Item[], next: Item[]): Item[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) => replaceEqualDeep(previousById.get(item.id), item));
  const isUnchanged = items.length === previous.length && items.every((item, i) => item === previous[i]);
  return isUnchanged ? previous : items;
}

/** Keeps the identity of everything that did not change, which is what lets memoized rows skip a render. */
export function reuseEqualData(previous: FleetSnapshot | undefined, next: FleetSnapshot): FleetSnapshot {
  if (!previous) return next;
  // An online machine's `lastSeenAt` advances with each poll and is shown nowhere.
  const nextMachines = next.machines.map((machine) => {
    const previousMachine = previous.machines.find(({ id }) => id === machine.id);
    return machine.online && previousMachine
      ? { ...machine, lastSeenAt: previousMachine.lastSeenAt }
      : machine;
  });
  const machines = reuseEqualItems(previous.machines, nextMachines);
  const sessions = reuseEqualItems(previous.sessions, next.sessions);
  return machines === previous.machines && sessions === previous.sessions ? previous : { machines, sessions };
}
