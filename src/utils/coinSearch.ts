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

/** Returns 0 for the exact coin, 1 for a match at the start, 2 for one inside, or null for none. */
function getMatchRank(ticker: Ticker, query: string): number | null {
  const coinQuery = normalizeQuery(query);
  if (ticker.coin === coinQuery.toUpperCase()) return 0;
  if (ticker.symbol.startsWith(query.trim().toUpperCase())) return 1;
  const matches = [ticker.coin, ticker.baseAsset, ...getCoinNames(ticker, 'en')].map((text) =>
    findMatch(text, coinQuery),
  );
  if (matches.some((match) => match?.start === 0)) return 1;
  return matches.some(Boolean) ? 2 : null;
}

/** Keeps the tickers whose symbol, English name or Korean name matches, the best matches first. */
export function searchTickers(tickers: Ticker[], query: string): Ticker[] {
  if (query.trim() === '') return tickers;
  const ranks = tickers.map((ticker) => getMatchRank(ticker, query));
  return [0, 1, 2].flatMap((rank) => tickers.filter((_, index) => ranks[index] === rank));
}
