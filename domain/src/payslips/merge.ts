import { groupBy } from '../collections/group-by';
import { getLabelKey } from './labels';
import type { NewPayslip, PayslipContent } from './schemas';

/** An addition takes the position of the first stored item with its key, or goes last. */
function mergeByKey<Item>(
  storedItems: Item[],
  addedItems: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map([
    ...groupBy(storedItems, getKey),
    ...groupBy(addedItems, getKey),
  ]);
  return [...itemsByKey.values()].flat();
}

/**
 * Overwrites only the lines, figures and details that `addition` has, so merging
 * it again changes nothing. Both must be in one currency.
 */
export function mergePayslips(
  stored: PayslipContent,
  addition: NewPayslip,
): NewPayslip {
  return {
    ...addition,
    lines: mergeByKey(
      stored.lines,
      addition.lines,
      line => `${line.kind} ${getLabelKey(line)}`,
    ),
    paid_days: addition.paid_days ?? stored.paid_days,
    overtime_hours: addition.overtime_hours ?? stored.overtime_hours,
    details: mergeByKey(stored.details, addition.details ?? [], getLabelKey),
  };
}
