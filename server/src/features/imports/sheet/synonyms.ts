/** Each name's other spellings, separated by commas. */
export type Synonyms<Name extends string> = Record<Name, string>;

/** Drops case, spacing, punctuation and Latin accents: "E-mail " is "email". */
export function toComparisonKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace('#', 'no')
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns a function that finds the name that a text spells. */
export function createSynonymLookup<Name extends string>(
  synonyms: Synonyms<Name>,
): (text: string) => Name | undefined {
  const namesByKey = new Map<string, Name>();
  for (const name in synonyms) {
    for (const spelling of [name, ...synonyms[name].split(',')]) {
      namesByKey.set(toComparisonKey(spelling), name);
    }
  }
  return text => namesByKey.get(toComparisonKey(text));
}
