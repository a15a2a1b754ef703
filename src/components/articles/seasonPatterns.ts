import type { Season } from '@/domain/almanac';

export const ARTWORK_WIDTH = 400;
export const ARTWORK_HEIGHT = 220;

/** A motif repeated on a grid whose odd rows are offset by half a column. */
interface Pattern {
  columnStep: number;
  rowStep: number;
  /** Relative SVG path commands that start and end at the grid point. */
  motif: string;
  /** Each row hides what lies behind it. */
  isOpaque?: boolean;
}

const SIXTH_TURNS_DEG = [0, 60, 120, 180, 240, 300];
const SQRT_3 = Math.sqrt(3);

function getOffset(length: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${(length * Math.cos(angleRad)).toFixed(2)} ${(length * Math.sin(angleRad)).toFixed(2)}`;
}

function drawRay(length: number, angleDeg: number): string {
  return `l${getOffset(length, angleDeg)}m${getOffset(length, angleDeg + 180)}`;
}

function drawSixRays(length: number): string {
  return SIXTH_TURNS_DEG.map((angleDeg) => drawRay(length, angleDeg + 30)).join('');
}

function drawArch(radius: number): string {
  return `m${-radius} 0a${radius} ${radius} 0 0 1 ${2 * radius} 0m${-radius} 0`;
}

function drawCircle(radius: number): string {
  return `${drawArch(radius)}m${radius} 0a${radius} ${radius} 0 0 1 ${-2 * radius} 0m${radius} 0`;
}

function drawHexagon(radius: number): string {
  const sides = SIXTH_TURNS_DEG.map((angleDeg) => `l${getOffset(radius, angleDeg + 30)}`);
  return `m0 ${-radius}${sides.join('')}m0 ${radius}`;
}

/** Shippō, the seven treasures: interlocking circles. */
function createShippo(radius: number): Pattern {
  return { columnStep: 2 * radius, rowStep: radius, motif: drawCircle(radius) + drawCircle(radius / 10) };
}

/** Seigaiha, the waves of the sea: overlapping fans of concentric arches. */
function createSeigaiha(radius: number): Pattern {
  const motif = [1, 0.75, 0.5, 0.25].map((scale) => drawArch(radius * scale)).join('');
  return { columnStep: 2 * radius, rowStep: radius / 2, motif, isOpaque: true };
}

/** Asanoha, the hemp leaf: triangles whose centres are joined to their corners. */
function createAsanoha(side: number): Pattern {
  const edges = [0, 60, 120].map((angleDeg) => drawRay(side, angleDeg)).join('');
  return { columnStep: side, rowStep: (side * SQRT_3) / 2, motif: edges + drawSixRays(side / SQRT_3) };
}

/** Kikkō, the tortoise shell: double hexagons, each around a snowflake. */
function createKikko(radius: number): Pattern {
  const motif = drawHexagon(radius) + drawHexagon(radius * 0.78) + drawSixRays(radius * 0.3);
  return { columnStep: radius * SQRT_3, rowStep: radius * 1.5, motif };
}

const PATTERN_FACTORIES: Record<Season, () => Pattern> = {
  spring: () => createShippo(26),
  summer: () => createSeigaiha(28),
  autumn: () => createAsanoha(50),
  winter: () => createKikko(24),
};

/** One SVG path for each row, from back to front, covering the artwork and one step beyond each edge. */
export function drawSeasonPattern(season: Season): { rowPaths: string[]; isOpaque: boolean } {
  const { columnStep, rowStep, motif, isOpaque = false } = PATTERN_FACTORIES[season]();
  const rowCount = Math.ceil(ARTWORK_HEIGHT / rowStep) + 3;
  const columnCount = Math.ceil(ARTWORK_WIDTH / columnStep) + 2;

  const rowPaths = Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => {
      const x = (columnIndex - (rowIndex % 2) / 2) * columnStep;
      const y = (rowIndex - 1) * rowStep;
      return `M${x.toFixed(2)} ${y.toFixed(2)}${motif}`;
    }).join(''),
  );
  return { rowPaths, isOpaque };
}
