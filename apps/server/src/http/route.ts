import type { EndpointName, EndpointResponse, ParsedEndpointRequest } from '@pennant/shared';

interface RequestMetadata {
  /** The authenticated device. Empty on a public route. */
  deviceId: string;
  remoteAddress: string;
  /** A UUID. On an idempotent route, it is equal for every repeat of one `Idempotency-Key`. */
  requestId: string;
}

export interface RouteRequest extends RequestMetadata {
  params: unknown;
  query: unknown;
  body: unknown;
}

/** JSON text, or its UTF-8 bytes. */
export type JsonBody = string | Buffer<ArrayBuffer>;

/** A response that the service has already serialized. */
export class SerializedJson {
  constructor(readonly body: JsonBody) {}
}

interface RouteOptions {
  /** Needs no token. */
  isPublic?: boolean;
  /** Honors the `Idempotency-Key` header. */
  isIdempotent?: boolean;
  /** Defaults to `MAX_JSON_BODY_BYTES`. */
  maxBodyBytes?: number;
  /**
   * Returns a value that changes whenever the response does. It becomes the ETag, and the handler is
   * skipped for a client that has it. Without this option, the ETag is a hash of the response.
   */
  getVersion?: () => number | string;
}

export interface Route extends RouteOptions {
  name: EndpointName;
  handle(request: RouteRequest): unknown;
}

type HandlerResult<Name extends EndpointName> = EndpointResponse<Name> | SerializedJson;

/** Binds a handler to an entry of `ENDPOINTS`, which supplies the method, path, schemas and status. */
export function defineRoute<Name extends EndpointName>(
  name: Name,
  handle: (
    request: ParsedEndpointRequest<Name> & RequestMetadata,
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>,
  options: RouteOptions = {},
): Route {
  // The router validates the request with the schemas of `name` before it calls `handle`.
  return { name, handle: handle as Route['handle'], ...options };
}
