import type { Country } from '../api/blockedPrefixes';
import { getSearchWords, matchesSearchWords } from './searchText';

/** Omits the country code of an Italian prefix: `+390844` is `0844`. */
export function formatPrefix(prefix: string): string {
  return prefix.replace(/^\+39(?=\d)/, '');
}

/** Matches a country's name, or its prefix written as `44`, `+44` or `0044`. */
export function searchCountries(countries: Country[], query: string): Country[] {
  const queryWords = getSearchWords(query.trim().replace(/^00/, ''));
  if (queryWords.length === 0) {
    return countries;
  }
  return countries.filter(({ name, prefix }) =>
    matchesSearchWords(`${name} ${prefix}`, queryWords),
  );
}
