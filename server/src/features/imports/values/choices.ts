import {
  CellError,
  getText,
  quoteCell,
  toComparisonKey,
  type Cell,
} from '../sheet/cells';
import { createSynonymLookup, type Synonyms } from '../sheet/synonyms';
import type { CellParser } from '../sheet/table';

const MAX_LISTED_NAMES = 20;

export interface NamedRecord {
  id: string;
  name: string;
}

export function createChoiceParser<Choice extends string>(
  choices: Synonyms<Choice>,
): CellParser<Choice> {
  const findChoice = createSynonymLookup(choices);
  return cell => {
    const choice = findChoice(getText(cell));
    if (!choice) {
      const expected = Object.keys(choices).join(', ');
      throw new CellError(`${quoteCell(cell)} is not one of: ${expected}.`);
    }
    return choice;
  };
}

const YES_SPELLINGS = 'yes, y, true, t, 1, sí, verdadero, हाँ, हां, হ্যাঁ';
const NO_SPELLINGS = 'no, n, false, f, 0, falso, नहीं, না';

/** `yes` and `no` add the words that answer this one question. */
export function createYesNoParser({ yes, no }: Synonyms<'yes' | 'no'>) {
  const parseChoice = createChoiceParser({
    yes: `${YES_SPELLINGS}, ${yes}`,
    no: `${NO_SPELLINGS}, ${no}`,
  });
  return (cell: Cell) => parseChoice(cell) === 'yes';
}

/** Returns a parser from a record's name to its id. */
export function createNameParser(
  recordName: string,
  records: NamedRecord[],
): CellParser<string> {
  const idsByName = new Map(
    records.map(({ id, name }) => [name.toLowerCase(), id]),
  );
  // A key that two names share identifies neither.
  const idsByKey = new Map<string, string | undefined>();
  for (const { id, name } of records) {
    const key = toComparisonKey(name);
    idsByKey.set(key, idsByKey.has(key) ? undefined : id);
  }
  const names = records.map(record => record.name);
  const hint =
    names.length > 0 && names.length <= MAX_LISTED_NAMES
      ? `Add it first, or use one of: ${names.join(', ')}.`
      : 'Add it first.';

  return cell => {
    const name = getText(cell);
    const id =
      idsByName.get(name.toLowerCase()) ?? idsByKey.get(toComparisonKey(name));
    if (!id) {
      throw new CellError(
        `There is no ${recordName} named ${quoteCell(cell)}. ${hint}`,
      );
    }
    return id;
  };
}
