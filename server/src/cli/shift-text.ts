import type {
  NewShiftTerms,
  ShiftTerms,
} from '@muster/domain/schedule/schemas';
import type { Site } from '@muster/domain/sites/schemas';
import {
  createShiftParsers,
  type NamedShifts,
} from '../features/imports/values/shifts';
import { selectByName } from './select-by-name';

/** Reads a roster's cell, such as "off" or "22:00-06:00", with an optional "@Site". */
export function parseShiftText(
  text: string,
  sites: Site[],
  namedShifts?: NamedShifts,
): NewShiftTerms {
  const [, shift = text, siteName] = /^(.*?)@(.*)$/.exec(text) ?? [];
  return {
    ...createShiftParsers(namedShifts).parsePlan(shift.trim()),
    site_id:
      siteName === undefined
        ? undefined
        : selectByName(sites, siteName, 'site').id,
  };
}

export function formatShiftText(
  { kind, start_time, end_time, site_id }: ShiftTerms,
  sites: Site[],
): string {
  const shift = start_time ? `${start_time}-${end_time}` : kind;
  const site = sites.find(({ id }) => id === site_id);
  return site ? `${shift}@${site.name}` : shift;
}
