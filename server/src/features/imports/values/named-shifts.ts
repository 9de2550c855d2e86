import { z } from 'zod';
import { CellError, isBlank, tryParse } from '../sheet/cells';
import { parseShift, type NamedShifts } from './shifts';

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
      throw new CellError(`"${name}" marks a blank cell, not a shift.`);
    }
    if (namedShifts.has(name.toLowerCase())) {
      throw new CellError(`The shift "${name}" is defined twice.`);
    }
    namedShifts.set(name.toLowerCase(), parseShift(shift));
  }
  return namedShifts;
}

/** Reads a roster's legend, such as "G=09:00-18:00, Night=10 PM-6 AM, R=WO". */
export const namedShiftsSchema = z.string().transform((text, context) => {
  const addIssue = (error: CellError) => context.addIssue(error.message);
  return tryParse(() => parseNamedShifts(text.normalize()), addIssue);
});
