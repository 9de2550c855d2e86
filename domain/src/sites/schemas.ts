import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../api/fields';

const MAX_SITE_LIST_LENGTH = 2000;

/** A set of sites. It is sorted, so that equal sets are equal lists. */
export const siteIdsSchema = z
  .array(idSchema)
  .max(MAX_SITE_LIST_LENGTH)
  .overwrite(ids => [...new Set(ids)].sort());

export const newSiteSchema = z.object({
  name: createTextSchema(200),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radius_m: z.number().int().min(50).max(1000),
});

export type NewSite = z.infer<typeof newSiteSchema>;

export const siteSchema = newSiteSchema
  .extend({ id: idSchema, company_id: idSchema })
  .meta({ id: 'Site' });

export type Site = z.infer<typeof siteSchema>;

/** A site with all that decides whether a punch lies inside it. */
export const workSiteSchema = newSiteSchema
  .extend({
    id: idSchema,
    /** Oldest first. Each applies to punches before `ended_at`. */
    earlier_areas: z.array(
      newSiteSchema.omit({ name: true }).extend({ ended_at: instantSchema }),
    ),
  })
  .meta({ id: 'WorkSite' });

export type WorkSite = z.infer<typeof workSiteSchema>;

/** Where an employee works, and whether the company's usual week applies. */
const assignmentSchema = z.object({
  /** The home site. */
  site_id: idSchema.nullable(),
  other_site_ids: z.array(idSchema),
  rostered_only: z.boolean(),
});

export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentHistorySchema = assignmentSchema.extend({
  /** Oldest first. Each applies to punches before `ended_at`, and plans up to `last_date`. */
  earlier_assignments: z.array(
    assignmentSchema.extend({ ended_at: instantSchema, last_date: dateSchema }),
  ),
});

export type AssignmentHistory = z.infer<typeof assignmentHistorySchema>;
