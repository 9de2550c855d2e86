import { amountSchema } from '../money/amount';
import { compareAmounts } from '../money/arithmetic';

function isAmount(value: unknown): value is string {
  return amountSchema.safeParse(value).success;
}

/** The server pads an amount's decimals, and stores an empty text as null. */
function isSameValue(name: string, left: unknown, right: unknown): boolean {
  return name === 'amount' && isAmount(left) && isAmount(right)
    ? compareAmounts(left, right) === 0
    : JSON.stringify(left ?? '') === JSON.stringify(right ?? '');
}

/** The defined fields of `values` for which `record` holds another value. */
export function pickChangedValues<Values extends object>(
  record: object,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      value !== undefined &&
      !isSameValue(name, Reflect.get(record, name), value),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

export function hasValues(record: object, values: object): boolean {
  return Object.keys(pickChangedValues(record, values)).length === 0;
}
