import { z } from 'zod';

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      details: z.unknown().optional(),
    }),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Why a rule refuses an input. The app translates `code`. */
export interface Violation {
  code: string;
  message: string;
  /** The request field at fault, where there is one. */
  field?: string;
}

/** Options for a zod `refine` whose failure the app translates by `code`. */
export function describeIssue({ code, message, field }: Violation) {
  return { error: message, params: { code }, path: field ? [field] : [] };
}
