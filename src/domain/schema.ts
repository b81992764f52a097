import * as z from 'zod/mini';

/** The version of every format in docs/data-formats.md. */
export const SCHEMA_VERSION = 1;

export const idSchema = z.guid().check(z.toLowerCase());
export const timestampSchema = z.iso.datetime({ offset: true });

/** An optional field, which reads as null when it is absent. */
export function defaultToNull<Schema extends z.ZodMiniType>(
  schema: Schema,
): z.ZodMiniDefault<z.ZodMiniNullable<Schema>> {
  return z._default(z.nullable(schema), null);
}

export type ParseResult<Value> =
  { status: 'valid'; value: Value } | { status: 'invalid' | 'newerVersion'; error: Error };

const versionSchema = z.object({ schemaVersion: z.int().check(z.gte(1)) });

export function parseValue<Value>(input: unknown, schema: z.ZodMiniType<Value>): ParseResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { status: 'valid', value: result.data };
  return { status: 'invalid', error: new Error(z.prettifyError(result.error)) };
}

export function parseJson<Value>(text: string, schema: z.ZodMiniType<Value>): ParseResult<Value> {
  let input: unknown;
  try {
    input = JSON.parse(text);
  } catch (error) {
    return { status: 'invalid', error: new Error('The text is not valid JSON', { cause: error }) };
  }
  return parseValue(input, schema);
}

/** Checks `schemaVersion` first, because a newer format is not expected to match `schema`. */
export function parseVersionedJson<Value>(text: string, schema: z.ZodMiniType<Value>): ParseResult<Value> {
  const json = parseJson(text, z.unknown());
  if (json.status !== 'valid') return json;
  const version = parseValue(json.value, versionSchema);
  if (version.status !== 'valid') return version;

  const { schemaVersion } = version.value;
  if (schemaVersion > SCHEMA_VERSION) {
    const error = new Error(`Unsupported schemaVersion ${schemaVersion}; expected ${SCHEMA_VERSION}`);
    return { status: 'newerVersion', error };
  }
  return parseValue(json.value, schema);
}

export function formatVersionedJson(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}
