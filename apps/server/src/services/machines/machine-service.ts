import { ApiError, type Machine } from '@pennant/shared';

import type { ServiceContext } from '../service-context';
import { detectOs, isWakeOnLanEnabled } from './hardware';
import { listLanInterfaces } from './network-interfaces';
import { sendMagicPacket, type UdpDestination, WAKE_ON_LAN_PORT } from './wake-on-lan';

/** Polls within this time get an identical response, and so a 304. */
const REFRESH_INTERVAL_MS = 30_000;

/** `broadcast` sends to the broadcast address of every local subnet. */
export type WakeDestination = UdpDestination | 'broadcast';

export class MachineService {
  private machine: Machine | undefined;

  constructor(
    private readonly context: Pick<ServiceContext, 'config' | 'logger' | 'machineId'>,
    private readonly wakeDestination: WakeDestination,
  ) {}

  async listMachines(): Promise<Machine[]> {
    if (!this.machine || Math.abs(Date.now() - Date.parse(this.machine.lastSeenAt)) > REFRESH_INTERVAL_MS) {
      this.machine = await this.describeMachine();
    }
    return [this.machine];
  }

  /** Wakes another machine. Succeeds when at least one packet was sent. */
  async sendWakePackets(macAddresses: string[]): Promise<void> {
    const destinations =
      this.wakeDestination === 'broadcast'
        ? listLanInterfaces().map(({ broadcastAddress }) => ({
            address: broadcastAddress,
            port: WAKE_ON_LAN_PORT,
          }))
        : [this.wakeDestination];
    const results = await Promise.allSettled(
      destinations.flatMap((destination) =>
        macAddresses.map((macAddress) => sendMagicPacket(macAddress, destination)),
      ),
    );
    if (results.every((result) => result.status === 'rejected')) {
      this.context.logger.warn({ err: results[0]?.reason }, 'Failed to send a wake packet');
      throw new ApiError(
        'wake_subnet_unreachable',
        `${this.context.config.machineName} cannot send to any local network`,
      );
    }
  }

  private async describeMachine(): Promise<Machine> {
    const networkInterfaces = listLanInterfaces().map(({ macAddress, subnet }) => ({ macAddress, subnet }));
    return {
      id: this.context.machineId,
      hostname: this.context.config.machineName,
      os: await detectOs(),
      online: true,
      wakeSupported: networkInterfaces.length > 0 && (await isWakeOnLanEnabled()),
      lastSeenAt: new Date().toISOString(),
      networkInterfaces,
    };
  }
}
