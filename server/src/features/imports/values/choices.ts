import { groupBy } from '@muster/domain/collections/group-by';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { createSynonymLookup, toComparisonKey } from '../sheet/synonyms';
import type { Synonyms } from '../sheet/synonyms';

const MAX_LISTED_NAMES = 20;

export interface NamedRecord {
  id: string;
  name: string;
}

export function createChoiceParser<Choice extends string>(
  choices: Synonyms<Choice>,
): (cell: Cell) => Choice {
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

/** Returns a function that finds the id of the record with a name. */
export function createNameLookup(records: NamedRecord[]) {
  const byName = groupBy(records, ({ name }) => name.toLowerCase());
  const byKey = groupBy(records, ({ name }) => toComparisonKey(name));
  return (name: string): string | undefined => {
    const matches =
      byName.get(name.toLowerCase()) ?? byKey.get(toComparisonKey(name));
    return matches?.length === 1 ? matches[0]?.id : undefined;
  };
}

export function createNameParser(recordName: string, records: NamedRecord[]) {
  const findId = createNameLookup(records);
  const names = records.map(record => record.name);
  const hint =
    names.length > 0 && names.length <= MAX_LISTED_NAMES
      ? `Add it first, or use one of: ${names.join(', ')}.`
      : 'Add it first.';

  return (cell: Cell): string => {
    const id = findId(getText(cell));
    if (!id) {
      throw new CellError(
        `There is no ${recordName} named ${quoteCell(cell)}. ${hint}`,
      );
    }
    return id;
  };
}
