import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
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
