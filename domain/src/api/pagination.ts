import { z } from 'zod';
import { dateSchema, idSchema } from './fields';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 1000;

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .overwrite(limit => Math.min(limit, MAX_PAGE_SIZE))
    .default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export const datedListQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

/** The filters that admin lists share. */
export const adminListQuerySchema = datedListQuerySchema.extend({
  employee_id: idSchema.optional(),
});

export type AdminListQuery = z.output<typeof adminListQuerySchema>;

export function createStatusQuerySchema<Status extends z.ZodEnum>(
  status: Status,
) {
  return adminListQuerySchema.extend({ status: status.optional() });
}

export type StatusListQuery = AdminListQuery & { status?: string };

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    next_cursor: z.string().nullable(),
  });
}
