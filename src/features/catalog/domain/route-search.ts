import type { RouteSearchResult } from './catalog';
import { compareStrings } from './collections';
import type { RouteGroup } from './models';

const FULL_WIDTH_OFFSET = 0xfee0;

/** Removes spaces, and converts full-width and lower-case characters. */
export function normalizeRouteQuery(query: string): string {
  return query
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET)
    )
    .replace(/\s/g, '')
    .toUpperCase();
}

/** Pads the first run of digits, so that 2 sorts before 11 and 11 before 11A. */
function getSortKey(routeNumber: string): string {
  return routeNumber.replace(/\d+/, (digits) => digits.padStart(5, '0'));
}

/** Creates the prefix search over route numbers. */
export function createRouteSearch(
  groupsByNumber: ReadonlyMap<string, readonly RouteGroup[]>
): (query: string) => RouteSearchResult {
  // A number sorts before every number that extends it, so exact matches lead.
  const sortedNumbers = [...groupsByNumber.keys()]
    .map((routeNumber) => ({ routeNumber, sortKey: getSortKey(routeNumber) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ routeNumber }) => routeNumber);

  return (query) => {
    const prefix = normalizeRouteQuery(query);
    const numbers = sortedNumbers.filter((number) => number.startsWith(prefix));
    const nextCharacters = new Set(
      numbers.map((number) => number.charAt(prefix.length))
    );
    nextCharacters.delete('');
    return {
      routeGroups: numbers.flatMap(
        (number) => groupsByNumber.get(number) ?? []
      ),
      nextCharacters: [...nextCharacters].sort(),
    };
  };
}
