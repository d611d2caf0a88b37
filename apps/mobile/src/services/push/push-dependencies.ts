import type { EndpointName, EndpointRequest, EndpointResponse } from '@pennant/shared';

import type { PushGateway } from '../../platform/push-gateway';
import type { Server } from '../../stores/server-store';

export interface PushDependencies {
  gateway: PushGateway;
  /** Finds saved servers only, so a payload can never direct a request to another address. */
  findServerByMachineId(machineId: string): Server | undefined;
  request<Name extends EndpointName>(
    serverId: string,
    name: Name,
    request: EndpointRequest<Name>,
  ): Promise<EndpointResponse<Name>>;
  isAppLockEnabled(): boolean;
}
