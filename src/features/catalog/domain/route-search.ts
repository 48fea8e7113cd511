import type { RouteSearchResult } from './catalog';
import { compareStrings } from './collections';
import { memoizeByKey } from './memoize';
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

/** Ends with the number itself, so that 01 and 1 do not compare equal. */
const getSortKey = memoizeByKey(
  (routeNumber: string) =>
    `${routeNumber.replace(/\d+/, (digits) => digits.padStart(5, '0'))} ${routeNumber}`
);

/** Natural order: 2, 11, 11A, 101, A21, N21. */
export function compareRouteNumbers(first: string, second: string): number {
  return compareStrings(getSortKey(first), getSortKey(second));
}

/** Creates the prefix search over route numbers. */
export function createRouteSearch(
  routeNumbers: ReadonlySet<string>,
  getGroupsByNumber: (routeNumber: string) => readonly RouteGroup[]
): (query: string) => RouteSearchResult {
  // A number sorts before every number that extends it, so exact matches lead.
  const sortedNumbers = [...routeNumbers].sort(compareRouteNumbers);

  return (query) => {
    const prefix = normalizeRouteQuery(query);
    const numbers = sortedNumbers.filter((number) => number.startsWith(prefix));
    const nextCharacters = new Set(
      numbers.map((number) => number.charAt(prefix.length))
    );
    nextCharacters.delete('');
    return {
      routeGroups: numbers.flatMap(getGroupsByNumber),
      nextCharacters: [...nextCharacters].sort(),
    };
  };
}
