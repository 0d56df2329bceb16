import { z } from 'zod';

const errorFieldsSchema = z.object({
  name: z.string().optional(),
  /** A gRPC status, for an error from Firestore. */
  code: z.union([z.number(), z.string()]).optional(),
  reason: z.string().optional(),
});

/** The fields of `error` that are safe to log. Its message may quote a name or a position. */
export function describeError(
  error: unknown,
): z.output<typeof errorFieldsSchema> {
  return errorFieldsSchema.safeParse(error).data ?? {};
}
