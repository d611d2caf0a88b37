import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';

export function createMachineRoutes({ machines }: Services): Route[] {
  return [
    defineRoute('listMachines', () => machines.listMachines()),
    defineRoute('wakeMachine', ({ body }) => machines.sendWakePackets(body.macAddresses)),
  ];
}
