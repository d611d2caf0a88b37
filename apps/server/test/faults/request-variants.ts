import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type FieldPath = (string | number)[];

const EXAMPLE_BY_FORMAT: Record<string, string> = {
  'date-time': '2100-01-01T00:00:00Z',
  mac: '02:00:00:00:00:01',
  uri: 'http://127.0.0.1:9/',
};

function createExample(schema: JsonSchema, valuesByField: Record<string, unknown>): unknown {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return createExample(alternatives[0], valuesByField);
  }
  switch (Array.isArray(schema.type) ? schema.type[0] : schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          name in valuesByField ? valuesByField[name] : createExample(property as JsonSchema, valuesByField),
        ]),
      );
    case 'array':
      return [createExample(schema.items as JsonSchema, valuesByField)];
    case 'number':
    case 'integer':
      return Math.max(schema.minimum ?? 0, 1);
    case 'boolean':
      return false;
    default:
      return schema.const ?? schema.enum?.[0] ?? EXAMPLE_BY_FORMAT[schema.format ?? ''] ?? 'ab';
  }
}

/** Returns a value that `schema` accepts, with every optional field. A field in `valuesByField` is as given. */
export function createValidInput(schema: z.ZodType, valuesByField: Record<string, unknown>) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const input = createExample(jsonSchema, valuesByField);
  schema.parse(input);
  return input;
}

function listFields(value: unknown, path: FieldPath = []): { path: FieldPath; value: unknown }[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listFields(child, [...path, key]),
  ]);
}

function replaceField(input: unknown, [key, ...remainingPath]: FieldPath, replacement: unknown): unknown {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(input) ? [...input] : { ...Object(input) };
  return Object.assign(copy, { [key]: replaceField(copy[key], remainingPath, replacement) });
}

/** Returns a copy of `input` for each field and each value that `getReplacements` gives for that field. */
export function createVariants<Input>(input: Input, getReplacements: (value: unknown) => unknown[]) {
  return listFields(input).flatMap(({ path, value }) =>
    getReplacements(value).map((replacement) => ({
      label: `${path.join('.')} = ${JSON.stringify(replacement).slice(0, 40)}`,
      input: replaceField(input, path, replacement) as Input,
    })),
  );
}

export function getWrongTypes(value: unknown): unknown[] {
  return value === undefined ? [] : [[[{ nested: true }]], typeof value === 'number' ? 'text' : -1.5];
}

export function getOversizedValues(value: unknown): unknown[] {
  if (Array.isArray(value) && value.length > 0) {
    return [Array(1000).fill(value[0])];
  }
  return typeof value === 'string' ? ['x'.repeat(30_000)] : typeof value === 'number' ? [1e300] : [];
}

/** Strings that a path, a program argument or a query could mistake for syntax. Some would create `escapePath`. */
export function createSpecialStrings(escapePath: string): string[] {
  return [
    'a\0b',
    'a\ud800b',
    `${'../'.repeat(12)}${escapePath.slice(1)}`,
    escapePath,
    `--output=${escapePath}`,
    `'"%_*(\\\n`,
    '__proto__',
  ];
}
