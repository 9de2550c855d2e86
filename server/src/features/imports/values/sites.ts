import { CellError, getText, type Cell } from '../sheet/cells';
import type { ValueRule } from '../sheet/questions';
import { createSynonymLookup } from '../sheet/synonyms';
import {
  createNameLookup,
  createNameParser,
  type NamedRecord,
} from './choices';

const LIST_SEPARATORS = [';', ',', '/'];

const findEverySite = createSynonymLookup({
  all: 'all sites, all locations, all branches, all offices, everyone, national, todos, todas',
});

/** Reads "Depot, Mall" as their ids in order, and "All" as `allIds`. */
export function createSiteListParser(sites: NamedRecord[], allIds: string[]) {
  const parseSite = createNameParser('site', sites);
  const siteNames = new Set(sites.map(site => site.name.toLowerCase()));

  // A site's own name can hold a separator, as in "Gate 2, North Yard".
  function splitNames(text: string): string[] {
    const separator = LIST_SEPARATORS.find(candidate =>
      text.includes(candidate),
    );
    return separator && !siteNames.has(text.toLowerCase())
      ? text.split(separator).flatMap(part => splitNames(part.trim()))
      : [text];
  }

  return (cell: Cell): string[] => {
    const text = getText(cell);
    if (!siteNames.has(text.toLowerCase()) && findEverySite(text)) {
      return allIds;
    }
    const names = splitNames(text).filter(Boolean);
    if (names.length === 0) {
      throw new CellError('Write the names of sites, or "All".');
    }
    return [...new Set(names.map(parseSite))].sort();
  };
}

export function createSiteRule(sites: NamedRecord[]): ValueRule<'site'> {
  const findSite = createNameLookup(sites);
  const connectives = /[;,/&+()]|\b(?:and|only|except)\b/i;
  return {
    description: 'the names of sites',
    isMatch: text => [text, ...text.split(connectives)].some(findSite),
    fields: ['site'],
  };
}
