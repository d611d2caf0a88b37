import type { EndpointName, EndpointResponse, ParsedEndpointRequest } from '@pennant/shared';

import type { DemoServer } from '../demo-server';

export type DemoHandlers = {
  [Name in EndpointName]: (
    server: DemoServer,
    request: ParsedEndpointRequest<Name> & { fleet: DemoServer[] },
  ) => EndpointResponse<Name>;
};
