import { getCyclicItem } from '../cycle';
import { normalizeName } from '../profile';
import { STEMS, type Stem } from '../sexagenary';
import { getElementRelation, getStemElement } from './elements';
import type { FiveElement, NameRating, NameTotal } from './identifiers';
import { countStrokes, type StrokeTable } from './strokes';

export interface NameCharacter {
  character: string;
  strokeCount: number;
}

/** 三才: the elements of 天格, 人格 and 地格. */
export type NameElements = [FiveElement, FiveElement, FiveElement];

export interface CountedName {
  kind: 'counted';
  familyName: NameCharacter[];
  givenName: NameCharacter[];
  totals: Record<NameTotal, number>;
  elements: NameElements;
}

export type NameChart =
  CountedName | { kind: 'missingName' } | { kind: 'unknownCharacters'; characters: string[] };

// prettier-ignore
const FAVOURABLE_TOTALS = [
  1, 3, 5, 6, 7, 8, 11, 13, 15, 16, 17, 18, 21, 23, 24, 25, 31, 32, 33,
  35, 37, 38, 39, 41, 45, 47, 48, 52, 55, 57, 61, 63, 65, 67, 68, 71, 81,
];
const MIXED_TOTALS = [29, 43, 51, 53, 58, 73, 75];
const MAX_RATED_TOTAL = 81;

const ITERATION_MARK = '々';
/** White space and variation selectors, which select a glyph and have no strokes of their own. */
const STROKELESS_PATTERN = /\s|[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g;
/** Kana and their combining marks. Composing kanji too would turn 神 (U+FA19, 10 strokes) into 神 (9). */
const KANA_PATTERN = /[\u3041-\u30ff]+/g;

/** 天格 is inherited, and so is not rated. */
export function rateNameTotal(total: number): NameRating {
  if (total > MAX_RATED_TOTAL) return rateNameTotal(total - 80);
  if (FAVOURABLE_TOTALS.includes(total)) return 'favourable';
  return MIXED_TOTALS.includes(total) ? 'mixed' : 'care';
}

/** Favourable when 人格 equals or is in a generating relation with both neighbours; mixed with one. */
export function rateNameElements([heaven, person, earth]: NameElements): NameRating {
  const conflictCount = [heaven, earth].filter(
    (element) => getElementRelation(person, element) === 'controlling',
  ).length;
  return getCyclicItem<NameRating>(['favourable', 'mixed', 'care'], conflictCount);
}

/** By the last digit: 1 is 甲 and 0 is 癸. */
export function getTotalStem(total: number): Stem {
  return getCyclicItem(STEMS, total - 1);
}

function getTotalElement(total: number): FiveElement {
  return getStemElement(getTotalStem(total));
}

function splitCharacters(name: string | null): string[] {
  const visibleText = normalizeName(name ?? '').replace(STROKELESS_PATTERN, '');
  return Array.from(visibleText.replace(KANA_PATTERN, (kana) => kana.normalize('NFC')));
}

function countCharacters(characters: string[], strokeTable: StrokeTable) {
  const counted: NameCharacter[] = [];
  const unknown: string[] = [];
  characters.forEach((character, index) => {
    const isRepetition = character === ITERATION_MARK && index > 0;
    // The repetition of an unknown character is reported once, through that character.
    if (isRepetition && unknown.length > 0) return;
    const strokeCount = isRepetition
      ? getCyclicItem(counted, -1).strokeCount
      : countStrokes(character, strokeTable);
    if (strokeCount === null) unknown.push(character);
    else counted.push({ character, strokeCount });
  });
  return { counted, unknown };
}

function sumStrokes(characters: NameCharacter[]): number {
  return characters.reduce((sum, { strokeCount }) => sum + strokeCount, 0);
}

/** A one-character family or given name gains 1 (霊数). */
function getPartTotal(characters: NameCharacter[]): number {
  return sumStrokes(characters) + (characters.length === 1 ? 1 : 0);
}

/** 安室 奈美恵 (6 9, 8 9 10) has 天格 15, 人格 17, 地格 27, 外格 25 and 総格 42. */
export function getNameChart(
  familyName: string | null,
  givenName: string | null,
  strokeTable: StrokeTable,
): NameChart {
  const familyCharacters = splitCharacters(familyName);
  const givenCharacters = splitCharacters(givenName);
  if (familyCharacters.length === 0 || givenCharacters.length === 0) return { kind: 'missingName' };

  const family = countCharacters(familyCharacters, strokeTable);
  const given = countCharacters(givenCharacters, strokeTable);
  const unknownCharacters = [...new Set([...family.unknown, ...given.unknown])];
  if (unknownCharacters.length > 0) return { kind: 'unknownCharacters', characters: unknownCharacters };

  const heaven = getPartTotal(family.counted);
  const earth = getPartTotal(given.counted);
  const person = getCyclicItem(family.counted, -1).strokeCount + getCyclicItem(given.counted, 0).strokeCount;
  const whole = sumStrokes(family.counted) + sumStrokes(given.counted);
  return {
    kind: 'counted',
    familyName: family.counted,
    givenName: given.counted,
    totals: { heaven, person, earth, outer: heaven + earth - person, whole },
    elements: [getTotalElement(heaven), getTotalElement(person), getTotalElement(earth)],
  };
}
