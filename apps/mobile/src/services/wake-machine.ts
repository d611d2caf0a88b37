import { selectReachability } from '../stores/reachability-store';
import { findServer } from '../stores/server-store';
import type { AppServices } from './app-services';
import type { MachineEntry } from './machine-entries';

const WAKE_TIMEOUT_MS = 90_000;
const WAKE_POLL_INTERVAL_MS = 2_000;

export type WakeOutcome = 'awake' | 'timeout' | 'no_relay' | 'server_removed';

/** A wake packet is a broadcast, so only an online machine on one of the target's subnets can send it. */
function listWakeRelays(target: MachineEntry, entries: MachineEntry[]) {
  return entries
    .filter(({ status }) => status === 'online')
    .map(({ serverId, machine }) => ({
      serverId,
      macAddresses: (target.machine?.networkInterfaces ?? [])
        .filter(({ subnet }) => machine?.networkInterfaces.some((other) => other.subnet === subnet))
        .map(({ macAddress }) => macAddress),
    }))
    .filter(({ macAddresses }) => macAddresses.length > 0);
}

function isMachineOnline(services: AppServices, { serverId, machineId }: MachineEntry): boolean {
  const snapshot = services.queryClient.getQueryData(services.getFleetQueryOptions(serverId).queryKey);
  return (
    selectReachability(services.reachabilityStore.getState(), serverId).status === 'reachable' &&
    snapshot?.machines.find(({ id }) => id === machineId)?.online === true
  );
}

/** Sends through every relay, because two separate networks often use the same private subnet. */
export async function wakeMachine(
  services: AppServices,
  target: MachineEntry,
  entries: MachineEntry[],
): Promise<WakeOutcome> {
  const relays = listWakeRelays(target, entries);
  if (relays.length === 0) return 'no_relay';

  const results = await Promise.allSettled(
    relays.map(({ serverId, macAddresses }) =>
      services.request(serverId, 'wakeMachine', { params: { id: target.machineId }, body: { macAddresses } }),
    ),
  );
  if (results.every((result) => result.status === 'rejected')) throw results[0]?.reason;

  // Counted in polls, so that time spent suspended in the background is not reported as a timeout.
  for (let pollIndex = 0; pollIndex < WAKE_TIMEOUT_MS / WAKE_POLL_INTERVAL_MS; pollIndex += 1) {
    void services.refreshServer(target.serverId);
    await new Promise<void>((resolve) => setTimeout(resolve, WAKE_POLL_INTERVAL_MS));
    if (!findServer(services.serverStore.getState(), target.serverId)) return 'server_removed';
    if (isMachineOnline(services, target)) return 'awake';
  }
  return 'timeout';
}
