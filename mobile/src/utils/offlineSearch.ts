import type { Message } from '../api/messages';
import { getCallerNumber } from './caller';
import { getSearchWords, matchesSearchWords } from './searchText';

const WORD_SPLIT_PATTERN = /([\p{L}\d]+)/u;
const NUMBER_QUERY_PATTERN = /^\d{3,}$/;
/** Two words and their separators. */
const LEADING_SEGMENT_COUNT = 4;

function buildExcerpt(transcript: string, queryWords: string[]): Message['excerpt'] {
  const segments = transcript
    .split(WORD_SPLIT_PATTERN)
    .filter(Boolean)
    .map((text) => ({
      text,
      is_match: queryWords.some((queryWord) => matchesSearchWords(text, [queryWord])),
    }));
  const startIndex = segments.findIndex((segment) => segment.is_match) - LEADING_SEGMENT_COUNT;
  return startIndex > 0
    ? [{ text: '…', is_match: false }, ...segments.slice(startIndex)]
    : segments;
}

/** Approximates the server's search: it matches word prefixes, but not inflected forms. */
export function searchMessagesOffline(
  messages: Message[],
  query: string,
  numbers: string[],
): Message[] {
  const queryWords = getSearchWords(query);
  const digits = queryWords.join('').replace(/^00/, '');

  return messages.flatMap((message) => {
    if (message.transcript && matchesSearchWords(message.transcript, queryWords)) {
      return { ...message, excerpt: buildExcerpt(message.transcript, queryWords) };
    }
    const number = getCallerNumber(message) ?? '';
    const matchesDigits = NUMBER_QUERY_PATTERN.test(digits) && number.includes(digits);
    return matchesDigits || numbers.includes(number) ? { ...message, excerpt: null } : [];
  });
}
