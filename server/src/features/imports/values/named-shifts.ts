import { z } from 'zod';
import { CellError, isBlank } from '../sheet/cells';
import { parseShift, type NamedShifts } from './shifts';

const MAX_LENGTH = 4000;

function parseNamedShifts(text: string): NamedShifts {
  const namedShifts: NamedShifts = new Map();
  for (const definition of text.split(/[,;]/).filter(item => item.trim())) {
    const [name, shift, ...extraParts] = definition
      .split('=')
      .map(part => part.replace(/\s+/g, ' ').trim());
    if (!name || !shift || extraParts.length > 0) {
      throw new CellError(
        `"${definition.trim()}" does not define a shift. Write it like G=09:00-18:00.`,
      );
    }
    if (isBlank(name)) {
      throw new CellError(
        `"${name}" cannot name a shift, because it marks a blank cell.`,
      );
    }
    if (namedShifts.has(name.toLowerCase())) {
      throw new CellError(`The shift "${name}" is defined twice.`);
    }
    namedShifts.set(name.toLowerCase(), parseShift(shift));
  }
  return namedShifts;
}

/** Reads a roster's legend, such as "G=09:00-18:00, Night=10 PM-6 AM, R=WO". */
export const namedShiftsSchema = z
  .string()
  .max(MAX_LENGTH)
  .transform((text, context) => {
    try {
      return parseNamedShifts(text.normalize());
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
