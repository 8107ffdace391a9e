import { koreanCoinNames } from '../i18n/koreanCoinNames';
import type { Language } from '../i18n/types';
import type { Ticker } from '../services/api/types';

type NamedCoin = Pick<Ticker, 'coin' | 'name'>;

export interface MatchRange {
  start: number;
  end: number;
}

const HANGUL_PATTERN = /[ㄱ-ㅎ가-힣]/;

/** Returns the coin's known names, the one in `language` first. */
export function getCoinNames({ coin, name }: NamedCoin, language: Language): string[] {
  const names = language === 'ko' ? [koreanCoinNames[coin], name] : [name, koreanCoinNames[coin]];
  return names.filter((candidate) => typeof candidate === 'string');
}

export function getCoinName({ coin, name }: NamedCoin, language: Language): string {
  return (language === 'ko' ? koreanCoinNames[coin] : undefined) ?? name ?? coin;
}

/** A Hangul initial or an unfinished syllable matches each syllable that it begins: ㅂ and 비 match 빗. */
function matchesCharacter(character: string, queryCharacter: string): boolean {
  return HANGUL_PATTERN.test(queryCharacter)
    ? character.normalize('NFKD').startsWith(queryCharacter.normalize('NFKD'))
    : character.toLowerCase() === queryCharacter.toLowerCase();
}

/** Finds the first case-insensitive occurrence of `query` in `text`. A blank query matches nothing. */
export function findMatch(text: string, query: string): MatchRange | null {
  const queryCharacters = query.trim().split('');
  if (queryCharacters.length === 0) return null;
  const start = text
    .split('')
    .findIndex((_, index) =>
      queryCharacters.every((character, offset) =>
        matchesCharacter(text.charAt(index + offset), character),
      ),
    );
  return start < 0 ? null : { start, end: start + queryCharacters.length };
}

/** Removes the quote asset from a query for a pair: `btc/usdt` gives `btc`. */
export function normalizeQuery(query: string): string {
  return query.trim().replace(/(\w)[\s/-]?usdt?$/i, '$1');
}

/** Keeps the tickers whose base asset, English name or Korean name matches, an exact coin first. */
export function searchTickers(tickers: readonly Ticker[], query: string): Ticker[] {
  const normalizedQuery = normalizeQuery(query);
  if (normalizedQuery === '') return [...tickers];
  const matches = tickers.filter((ticker) =>
    [ticker.baseAsset, ...getCoinNames(ticker, 'en')].some((text) =>
      findMatch(text, normalizedQuery),
    ),
  );
  const isExact = ({ coin }: Ticker) => coin === normalizedQuery.toUpperCase();
  return [...matches.filter(isExact), ...matches.filter((ticker) => !isExact(ticker))];
}
