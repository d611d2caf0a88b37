import { ApiError } from '@pennant/shared';
import type * as z from 'zod';

const MAX_ECHOED_LENGTH = 80;
const SECRET_PARAMETER_PATTERN = /token|code$|secret|password|key|auth|endpoint|base64/i;

function describeValue(value: unknown, parameterName: string): string {
  if (Array.isArray(value)) {
    return `an array of ${value.length} items`;
  }
  if (typeof value === 'object' && value !== null) {
    return 'an object';
  }
  const isSecret = SECRET_PARAMETER_PATTERN.test(parameterName);
  if (typeof value === 'string') {
    return isSecret || value.length > MAX_ECHOED_LENGTH
      ? `a string of ${value.length} characters`
      : JSON.stringify(value);
  }
  return isSecret && typeof value === 'number' ? 'a number' : String(value);
}

function describeBound(origin: string, comparison: string, limit: number | bigint): string {
  if (origin === 'string' || origin === 'array') {
    return `must have ${comparison} ${limit} ${origin === 'string' ? 'characters' : 'items'}`;
  }
  return `must be ${comparison} ${limit}`;
}

/** Supplies the message of every issue whose schema has no message of its own. */
const describeRule: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined ? 'is required' : `must be of type ${issue.expected}`;
    case 'too_big':
      return describeBound(issue.origin, issue.inclusive ? 'at most' : 'less than', issue.maximum);
    case 'too_small':
      return describeBound(issue.origin, issue.inclusive ? 'at least' : 'greater than', issue.minimum);
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'invalid_format':
      return `must be a valid ${issue.format}`;
    default:
      return 'is invalid';
  }
};

function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), input);
}

/** Parses `input`, or throws `invalid_request` naming the first invalid parameter, its rule and its value. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeRule });
  if (result.success) {
    return result.data;
  }
  const { path = [], message = 'is invalid' } = result.error.issues[0] ?? {};
  const parameterName = path.join('.').slice(0, MAX_ECHOED_LENGTH) || inputName;
  const value = getValueAtPath(input, path);
  const received = value === undefined ? '' : `, received ${describeValue(value, parameterName)}`;
  throw new ApiError('invalid_request', `${parameterName} ${message}${received}`);
}
