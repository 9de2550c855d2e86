import { pageQuerySchema } from '@muster/domain/api/pagination';

/** The page of a child list that a single record embeds. */
export const FIRST_PAGE = pageQuerySchema.parse({});
