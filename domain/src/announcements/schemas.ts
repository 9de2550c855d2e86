import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../api/fields';
import { siteIdsSchema } from '../sites/schemas';

const contentSchema = z.object({
  title: createTextSchema(200),
  body: createTextSchema(10_000),
  /** Empty or omitted for the whole company. */
  site_ids: siteIdsSchema.optional(),
});

export const newAnnouncementSchema = contentSchema.extend({
  /** Defaults to now. A future time schedules the announcement. */
  published_at: instantSchema.nullish(),
});

export type NewAnnouncement = z.infer<typeof newAnnouncementSchema>;

export const announcementPatchSchema = contentSchema.partial();

export type AnnouncementPatch = z.infer<typeof announcementPatchSchema>;

export const companyAnnouncementSchema = z
  .object({
    id: idSchema,
    company_id: idSchema,
    title: z.string(),
    body: z.string(),
    site_ids: z.array(idSchema),
    published_at: instantSchema,
  })
  .meta({ id: 'CompanyAnnouncement' });

export type CompanyAnnouncement = z.infer<typeof companyAnnouncementSchema>;

/** An announcement with the signed-in employee's read mark. */
export const announcementSchema = companyAnnouncementSchema
  .extend({ read: z.boolean() })
  .meta({ id: 'Announcement' });

export type Announcement = z.infer<typeof announcementSchema>;
