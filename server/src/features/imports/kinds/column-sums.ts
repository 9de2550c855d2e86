import { sumBy } from '@muster/domain/collections/sum-by';

const MAX_STEP_COUNT = 20_000;

/** A column of numbers, with one for each row. */
interface Addend {
  values: number[];
}

/** For each row, what is left of `totals` after subtracting `addends`. */
export function subtractColumns(totals: number[], addends: Addend[]): number[] {
  return totals.map(
    (total, index) => total - sumBy(addends, item => item.values[index] ?? 0),
  );
}

/**
 * Returns up to two subsets of `candidates` that add up to `totals` in every
 * row, or none if the search is too long to tell whether one is the only one.
 */
export function findAddends<Item extends Addend>(
  candidates: Item[],
  totals: number[],
  tolerance: number,
): Item[][] {
  const sumValues = (item: Item) => sumBy(item.values, value => value);
  // With the largest first and none negative, most branches end at once.
  const items = candidates
    .filter(item => item.values.every(value => value >= 0) && sumValues(item))
    .sort((left, right) => sumValues(right) - sumValues(left));
  const subsets: Item[][] = [];
  let stepCount = 0;

  // `missing` is what `chosen` lacks, and `spare` what can still be left out.
  function search(
    index: number,
    chosen: Item[],
    missing: number[],
    spare: number[],
  ) {
    const isFeasible = [missing, spare].every(values =>
      values.every(value => value > -tolerance),
    );
    if (!isFeasible || subsets.length > 1 || ++stepCount > MAX_STEP_COUNT) {
      return;
    }
    const item = items[index];
    if (!item) {
      subsets.push(chosen);
      return;
    }
    const subtractItem = (values: number[]) => subtractColumns(values, [item]);
    search(index + 1, [...chosen, item], subtractItem(missing), spare);
    search(index + 1, chosen, missing, subtractItem(spare));
  }

  const excess = subtractColumns(totals, items).map(value => -value);
  search(0, [], totals, excess);
  return stepCount > MAX_STEP_COUNT ? [] : subsets;
}
