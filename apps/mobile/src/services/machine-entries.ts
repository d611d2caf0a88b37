import type { Machine, Session } from '@pennant/shared';

import type { Reachability } from '../stores/reachability-store';
import type { Server } from '../stores/server-store';
import type { FleetSnapshot } from './fleet-snapshot';
import type { RequestError } from './request-error';

interface ServerFleet extends FleetSnapshot {
  server: Server;
  reachability: Reachability;
}

/** A machine as this phone knows it: the server's last report combined with the server's reachability. */
export interface MachineEntry {
  serverId: string;
  machineId: string;
  name: string;
  /** True for the machine that the server runs on, which is where it launches sessions. */
  isServerHost: boolean;
  /** Null until the server has answered once on this phone. */
  machine: Machine | null;
  status: 'connecting' | 'online' | 'offline';
  lastSeenAt: string | null;
  error: RequestError | null;
  sessions: Session[];
}

function getMachineStatus(machine: Machine | null, reachability: Reachability): MachineEntry['status'] {
  if (reachability.status === 'unreachable') return 'offline';
  if (reachability.status === 'unknown' || !machine) return 'connecting';
  return machine.online ? 'online' : 'offline';
}

export function listMachineEntries({
  server,
  reachability,
  machines,
  sessions,
}: ServerFleet): MachineEntry[] {
  return (machines.length > 0 ? machines : [null]).map((machine) => {
    const machineId = machine?.id ?? server.machineId;
    const isServerHost = machines.length <= 1 || machineId === server.machineId;
    return {
      serverId: server.id,
      machineId,
      name: machine && !isServerHost ? machine.hostname : server.name,
      isServerHost,
      machine,
      status: getMachineStatus(machine, reachability),
      lastSeenAt: machine?.online === false ? machine.lastSeenAt : reachability.lastSeenAt,
      error: reachability.error,
      sessions: sessions.filter((session) => session.machineId === machineId),
    };
  });
}

/** True when the address answers but the poll fails, so the machine is not simply asleep or out of reach. */
export function hasConfigurationError({ error }: MachineEntry): boolean {
  return error !== null && error.kind !== 'timeout' && error.kind !== 'refused';
}

export function listOnlineSessions(entries: MachineEntry[]): Session[] {
  return entries.filter(({ status }) => status === 'online').flatMap(({ sessions }) => sessions);
}

export function getMachineKey({ serverId, machineId }: MachineEntry): string {
  return `${serverId}/${machineId}`;
}
