import { normalizeDigits } from './digits';
import { removeInvisibleMarks } from './invisible-marks';

/** A typed or pasted identifier in ASCII digits, without spaces and dashes. */
export function compactNumber(text: string): string {
  return normalizeDigits(removeInvisibleMarks(text)).replace(
    /[\s\u2010-\u2015-]/g,
    '',
  );
}
