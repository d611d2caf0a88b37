import type { EndpointName, EndpointRequest, EndpointResponse, ENDPOINTS } from '@pennant/shared';
import type * as z from 'zod';

import type { DemoServer } from '../demo-server';

type ParsedField<Name extends EndpointName, Field extends string> =
  (typeof ENDPOINTS)[Name] extends Record<Field, infer Schema> ? z.output<Schema> : undefined;

export type DemoHandlers = {
  [Name in EndpointName]: (
    server: DemoServer,
    request: {
      params: EndpointRequest<Name> extends { params: infer Params } ? Params : unknown;
      query: ParsedField<Name, 'query'>;
      body: ParsedField<Name, 'body'>;
      fleet: DemoServer[];
    },
  ) => EndpointResponse<Name>;
};
