import { CellError, quoteCell } from '../sheet/cells';

/** What a text means in each notation. Undefined where it means nothing. */
export type Readings = Record<string, string | undefined>;

interface Notations {
  /** How to describe each notation. The first wins a tie. */
  descriptions: Record<string, string>;
  readText(text: string): Readings;
  /** Overrides what the texts show. */
  statedNotation?: string;
  /** Decides or throws, when no other text settles the notation. */
  resolveAmbiguity(text: string, reason: string): string;
}

/**
 * Returns the parser for `texts`, which share the notation of most of those that
 * are valid in only one. It gives undefined for a text that is valid in none.
 */
export function createNotationParser(
  texts: string[],
  { descriptions, readText, statedNotation, resolveAmbiguity }: Notations,
): (text: string) => string | undefined {
  const notations = Object.keys(descriptions);
  const readingsByText = new Map(
    [...new Set(texts)].map(text => [text, readText(text)]),
  );
  const votes = [...readingsByText.values()]
    .map(readings => notations.filter(name => readings[name]))
    .filter(names => names.length === 1)
    .flat();
  const countVotes = (name: string) =>
    votes.filter(vote => vote === name).length;
  const [inferredNotation] = notations
    .filter(name => votes.includes(name))
    .sort((left, right) => countVotes(right) - countVotes(left));
  const notation = statedNotation ?? inferredNotation;

  return text => {
    const readings = readingsByText.get(text) ?? readText(text);
    const [first, second] = notations.map(name => readings[name]);
    if (first === second) {
      return first;
    }
    if (!notation) {
      const reason = `${quoteCell(text)} could be ${first} or ${second}.`;
      return resolveAmbiguity(text, reason);
    }
    if (!readings[notation]) {
      throw new CellError(
        `${quoteCell(text)} does not match the other ${descriptions[notation]}.`,
      );
    }
    return readings[notation];
  };
}
