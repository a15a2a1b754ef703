import { SEASONS } from '@/domain/almanac';

import { ARTWORK_HEIGHT, ARTWORK_WIDTH, drawSeasonPattern } from './seasonPatterns';

function getGridPoints(rowPath: string): { x: number; y: number }[] {
  return [...rowPath.matchAll(/M(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

it('gives each season its own pattern', () => {
  const patterns = SEASONS.map((season) => drawSeasonPattern(season).rowPaths.join(''));
  expect(new Set(patterns).size).toBe(4);
});

describe.each(SEASONS)('the pattern of %s', (season) => {
  const { rowPaths } = drawSeasonPattern(season);

  it('holds only path commands and plain decimals, which the native parsers accept', () => {
    expect(rowPaths.join('')).toMatch(/^[Mmla\d. -]+$/);
  });

  it('spans the width in each row', () => {
    for (const points of rowPaths.map(getGridPoints)) {
      expect(Math.min(...points.map(({ x }) => x))).toBeLessThanOrEqual(0);
      expect(Math.max(...points.map(({ x }) => x))).toBeGreaterThanOrEqual(ARTWORK_WIDTH);
    }
  });

  it('spans the height', () => {
    const offsets = rowPaths.flatMap(getGridPoints).map(({ y }) => y);
    expect(Math.min(...offsets)).toBeLessThan(0);
    expect(Math.max(...offsets)).toBeGreaterThan(ARTWORK_HEIGHT);
  });
});
