import { toIsoInstant } from '../time/calendar';
import type { WorkSite } from './schemas';

/** Keeps the area that `next` replaces, for punches that are not uploaded yet. */
export function reviseSite(
  previous: WorkSite,
  next: WorkSite,
  nowMs: number,
): WorkSite {
  const { lat, lng, radius_m, earlier_areas } = previous;
  if (lat === next.lat && lng === next.lng && radius_m === next.radius_m) {
    return next;
  }
  const replaced = { lat, lng, radius_m, ended_at: toIsoInstant(nowMs) };
  return { ...next, earlier_areas: [...earlier_areas, replaced] };
}
