import type { z } from 'zod';

import type { ErrorCode } from '@contracts/errors';

import { FunctionError } from './FunctionError';

/** The error names each invalid field and never its value. */
export function parseOrThrow<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  errorCode: ErrorCode,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new FunctionError(errorCode, issues.join('; '));
}
