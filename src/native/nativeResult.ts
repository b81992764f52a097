import * as z from 'zod/mini';

const codedErrorSchema = z.object({ code: z.string() });

type ResultParser = <Result>(nativeCall: Promise<unknown>, schema: z.ZodMiniType<Result>) => Promise<Result>;

/**
 * Creates a function that awaits a native call and validates its result. A rejection or an invalid result is rethrown
 * as `createError(nativeCode, cause)`, where `nativeCode` is the `code` of the Swift exception, if there is one.
 */
export function createResultParser(
  createError: (nativeCode: string | undefined, cause: unknown) => Error,
): ResultParser {
  return async (nativeCall, schema) => {
    try {
      return schema.parse(await nativeCall);
    } catch (cause) {
      throw createError(codedErrorSchema.safeParse(cause).data?.code, cause);
    }
  };
}
