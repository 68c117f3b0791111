const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const WORD_PATTERN = /[\p{L}\d]+/gu;

/** Returns the words of `text` in lower case and without accents. */
export function getSearchWords(text: string): string[] {
  return (
    text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase().match(WORD_PATTERN) ??
    []
  );
}

/** Whether each of `queryWords` starts a word of `text`. An empty query matches nothing. */
export function matchesSearchWords(text: string, queryWords: string[]): boolean {
  const words = getSearchWords(text);
  return (
    queryWords.length > 0 &&
    queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
  );
}
