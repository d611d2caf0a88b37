import type * as z from 'zod';

import { AGENT_ENDPOINTS } from './schema/agent';
import { ATTACHMENT_ENDPOINTS } from './schema/attachment';
import { AUTONOMY_ENDPOINTS } from './schema/autonomy';
import { DEVICE_ENDPOINTS } from './schema/device';
import { MACHINE_ENDPOINTS } from './schema/machine';
import { MESSAGE_ENDPOINTS } from './schema/message';
import { NOTE_ENDPOINTS } from './schema/note';
import { PERMISSION_ENDPOINTS } from './schema/permission';
import { PUSH_ENDPOINTS } from './schema/push';
import { QUESTION_ENDPOINTS } from './schema/question';
import { REPO_ENDPOINTS } from './schema/repo';
import { RESULT_ENDPOINTS } from './schema/result';
import { SCHEDULE_ENDPOINTS } from './schema/schedule';
import { SESSION_ENDPOINTS } from './schema/session';
import { TRANSCRIPT_ENDPOINTS } from './schema/transcript';
import { USAGE_ENDPOINTS } from './schema/usage';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The status of a successful response. Defaults to 200. */
  status?: 201 | 202 | 204;
  response: z.ZodType;
}

/** Every REST route. The app's client, the demo server and the tests are typed from this table. */
export const ENDPOINTS = {
  ...AGENT_ENDPOINTS,
  ...ATTACHMENT_ENDPOINTS,
  ...AUTONOMY_ENDPOINTS,
  ...DEVICE_ENDPOINTS,
  ...MACHINE_ENDPOINTS,
  ...MESSAGE_ENDPOINTS,
  ...NOTE_ENDPOINTS,
  ...PERMISSION_ENDPOINTS,
  ...PUSH_ENDPOINTS,
  ...QUESTION_ENDPOINTS,
  ...REPO_ENDPOINTS,
  ...RESULT_ENDPOINTS,
  ...SCHEDULE_ENDPOINTS,
  ...SESSION_ENDPOINTS,
  ...TRANSCRIPT_ENDPOINTS,
  ...USAGE_ENDPOINTS,
} satisfies Record<string, Endpoint>;

type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;

type PathParameterName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type ParamsField<Path> = Path extends `${string}:${string}`
  ? { params: Record<PathParameterName<Path>, string> }
  : unknown;
type QueryField<Definition> = Definition extends { query: infer Schema }
  ? { query: z.input<Schema> }
  : unknown;
type BodyField<Definition> = Definition extends { body: infer Schema } ? { body: z.input<Schema> } : unknown;

/** The `params`, `query` and `body` that the endpoint takes. */
export type EndpointRequest<Name extends EndpointName> = ParamsField<Endpoints[Name]['path']> &
  QueryField<Endpoints[Name]> &
  BodyField<Endpoints[Name]>;

type ParsedField<Definition, Field extends string> =
  Definition extends Record<Field, infer Schema> ? z.output<Schema> : undefined;

/** The request as a handler receives it: validated, and with the schemas' defaults applied. */
export interface ParsedEndpointRequest<Name extends EndpointName> {
  params: Record<PathParameterName<Endpoints[Name]['path']>, string>;
  query: ParsedField<Endpoints[Name], 'query'>;
  body: ParsedField<Endpoints[Name], 'body'>;
}

export type EndpointResponse<Name extends EndpointName> = z.output<Endpoints[Name]['response']>;

/** Replaces each `:name` segment of `path` with the URL-encoded value of `params[name]`. */
export function buildEndpointPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`params.${name} is required by path ${path}`);
    }
    return encodeURIComponent(value);
  });
}
