import type { Municipality } from '@/domain/profile';

import { loadSearchKeyFile } from './files';
import { getPrefectureIndex, listMunicipalities } from './lookup';
import { createSearchKey, KEY_SEPARATOR } from './searchKey';

/** How a term matches a municipality. The ranks of a query's terms are added, and lower is better. */
const RANKS = {
  wholeName: 1,
  wholePrefecture: 2,
  nameStart: 3,
  prefectureStart: 4,
  namePart: 5,
  none: Infinity,
};

const WORD_SEPARATOR_PATTERN = /[\s,、，/／]+/;
/** Words that follow a name but are in no key. */
const ENGLISH_SUFFIX_PATTERN = /[\s-](?:city|ward|town|village|prefecture)\b/gi;
/** The county of a written address: 北海道虻田郡ニセコ町. */
const COUNTY_PATTERN = /^.+郡(?=.+[町村]$)/;

interface Match {
  /** In `listMunicipalities` and in the search keys. */
  index: number;
  prefectureIndex: number;
  rank: number;
}

let cachedCandidates: readonly Match[] | undefined;

/** Every municipality, as the matches of no term. */
function listCandidates(): readonly Match[] {
  cachedCandidates ??= listMunicipalities().map(({ code }, index) => ({
    index,
    prefectureIndex: getPrefectureIndex(code),
    rank: 0,
  }));
  return cachedCandidates;
}

function getPrefectureRank(keys: readonly string[], term: string): number {
  if (keys.includes(term)) return RANKS.wholePrefecture;
  return keys.some((key) => key.startsWith(term)) ? RANKS.prefectureStart : RANKS.none;
}

/** Those of `matches` that also match `term`, with its rank added. */
function filterMatches(matches: readonly Match[], term: string): readonly Match[] {
  const { municipalityKeys, prefectureKeys } = loadSearchKeyFile();
  const prefectureRanks = prefectureKeys.map((keys) => getPrefectureRank(keys, term));
  const keyStart = KEY_SEPARATOR + term;
  const wholeKey = keyStart + KEY_SEPARATOR;

  function getNameRank(nameKeys: string): number {
    if (!nameKeys.includes(term)) return RANKS.none;
    if (nameKeys.includes(wholeKey)) return RANKS.wholeName;
    return nameKeys.includes(keyStart) ? RANKS.nameStart : RANKS.namePart;
  }

  const remainingMatches: Match[] = [];
  matches.forEach(({ index, prefectureIndex, rank }) => {
    const termRank = Math.min(
      getNameRank(municipalityKeys[index] ?? ''),
      prefectureRanks[prefectureIndex] ?? RANKS.none,
    );
    if (termRank !== RANKS.none) remainingMatches.push({ index, prefectureIndex, rank: rank + termRank });
  });
  return remainingMatches;
}

/** Each way to read `term` as an address without spaces: 東京都千代田区 gives 東京都 and 千代田区. */
function splitAddress(term: string): string[][] {
  const prefectureKeys = loadSearchKeyFile()
    .prefectureKeys.flat()
    .filter((key) => term.startsWith(key) && term !== key);
  if (prefectureKeys.length === 0) return [[term.replace(COUNTY_PATTERN, '')]];
  return [[term], ...prefectureKeys.map((key) => [key, term.slice(key.length).replace(COUNTY_PATTERN, '')])];
}

/** The lists of terms that `query` can mean. A municipality must match every term of one list. */
function listInterpretations(query: string): string[][] {
  const words = query.replace(ENGLISH_SUFFIX_PATTERN, ' ').split(WORD_SEPARATOR_PATTERN);
  const terms = words.map(createSearchKey).filter((term) => term !== '');
  if (terms.length === 0) return [];
  const addresses = splitAddress(createSearchKey(words.join('')));
  return terms.length > 1 ? [terms, ...addresses] : addresses;
}

function moveCitiesFirst(municipalities: readonly Municipality[]): Municipality[] {
  const isCityOrWard = ({ name }: Municipality) => name.endsWith('市') || name.endsWith('区');
  return [...municipalities.filter(isCityOrWard), ...municipalities.filter((item) => !isCityOrWard(item))];
}

/**
 * Finds municipalities by kanji, kana or romaji, with or without the prefecture. The best matches come first;
 * among equal ones, cities and wards precede towns and villages. A blank query lists every municipality.
 */
export function searchMunicipalities(query: string): readonly Municipality[] {
  if (query.trim() === '') return listMunicipalities();

  const bestRanks: number[] = [];
  listInterpretations(query)
    .flatMap((terms) => terms.reduce(filterMatches, listCandidates()))
    .forEach(({ index, rank }) => {
      bestRanks[index] = Math.min(rank, bestRanks[index] ?? RANKS.none);
    });

  const matchesByRank: Municipality[][] = [];
  listMunicipalities().forEach((municipality, index) => {
    const rank = bestRanks[index];
    if (rank !== undefined) (matchesByRank[rank] ??= []).push(municipality);
  });
  return matchesByRank.flatMap(moveCitiesFirst);
}
