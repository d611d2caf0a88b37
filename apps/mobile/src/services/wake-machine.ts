import type { AppServices } from './app-services';
import { getMachineKey, type MachineEntry } from './machine-entries';

const WAKE_TIMEOUT_MS = 90_000;
const WAKE_POLL_INTERVAL_MS = 2_000;

type WakeOutcome = 'awake' | 'timeout' | 'no_relay' | 'server_removed';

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

/** Sends through every relay, because two separate networks often use the same private subnet. */
export async function wakeMachine(services: AppServices, target: MachineEntry): Promise<WakeOutcome> {
  const getEntries = () => services.machineEntryStore.getState().entries;
  const relays = listWakeRelays(target, getEntries());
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
    const entry = getEntries().find((other) => getMachineKey(other) === getMachineKey(target));
    if (!entry) return 'server_removed';
    if (entry.status === 'online') return 'awake';
  }
  return 'timeout';
}
