import { memoizeBounded } from '../boundedCache';
import { getModulo } from '../cycle';
import { assertSupportedDate, getJapanInstant, type IsoDate, MS_PER_DAY, MS_PER_HOUR } from '../time';
import { getSignedAngleDeg } from './angle';
import { findAscendingRootMs, getPlanetLongitudeDeg, type Planet, PLANETS } from './ephemeris';
import { getMoonLongitudeTimeMs, SIGN_WIDTH_DEG } from './longitude';
import { getCumulativeMoonLongitudeDeg, getCumulativeSunLongitudeDeg } from './series';

/** From the Moon's last exact aspect until it enters the next tropical sign. */
export interface VoidPeriod {
  start: Date;
  end: Date;
}

type AspectBody = 'Sun' | Planet;

interface PastAspect {
  body: AspectBody;
  aspectDeg: number;
  /** How far the Moon has moved beyond the exact aspect. */
  separationDeg: number;
}

const ASPECT_BODIES: readonly AspectBody[] = ['Sun', ...PLANETS];
/** The Moon's longitude minus the body's, at the five major aspects on either side. */
const ASPECTS_DEG = [0, 60, 90, 120, 180, 240, 270, 300];

/** Bounds on the Moon's speed relative to any body: 11.7 − 2.3, and 15.4 + 1.4. */
const MIN_RELATIVE_DEG_PER_DAY = 9.4;
const MAX_RELATIVE_DEG_PER_DAY = 16.8;

/** About two months of signs. */
const CACHE_SIZE = 32;

function getBodyLongitudeDeg(body: AspectBody, timeMs: number): number {
  return body === 'Sun' ? getCumulativeSunLongitudeDeg(timeMs) : getPlanetLongitudeDeg(body, timeMs);
}

function getPastAspect(body: AspectBody, moonLongitudeDeg: number, timeMs: number): PastAspect {
  const angleDeg = getModulo(moonLongitudeDeg - getBodyLongitudeDeg(body, timeMs), 360);
  const aspectDeg = Math.max(...ASPECTS_DEG.filter((candidateDeg) => candidateDeg <= angleDeg));
  return { body, aspectDeg, separationDeg: angleDeg - aspectDeg };
}

function findAspectTimeMs({ body, aspectDeg, separationDeg }: PastAspect, ingressMs: number): number {
  // The extra hours keep the root inside the interval when `separationDeg` is nearly zero.
  return findAscendingRootMs(
    (timeMs) =>
      getSignedAngleDeg(
        getCumulativeMoonLongitudeDeg(timeMs) - getBodyLongitudeDeg(body, timeMs) - aspectDeg,
      ),
    ingressMs - (separationDeg / MIN_RELATIVE_DEG_PER_DAY) * MS_PER_DAY - MS_PER_HOUR,
    ingressMs + MS_PER_HOUR,
  );
}

/** The Moon's entry into the sign at the cumulative longitude `ingressDeg`, and its last aspect before it. */
const getSignExit = memoizeBounded(CACHE_SIZE, (ingressDeg: number) => {
  const ingressMs = getMoonLongitudeTimeMs(ingressDeg);
  const aspects = ASPECT_BODIES.map((body) => getPastAspect(body, ingressDeg, ingressMs)).sort(
    (first, second) => first.separationDeg - second.separationDeg,
  );

  // Solving an aspect is the costly step, so stop at the first that cannot be later than the best so far.
  let lastAspectMs = -Infinity;
  for (const aspect of aspects) {
    const latestPossibleMs = ingressMs - (aspect.separationDeg / MAX_RELATIVE_DEG_PER_DAY) * MS_PER_DAY;
    if (latestPossibleMs < lastAspectMs) {
      break;
    }
    lastAspectMs = Math.max(lastAspectMs, findAspectTimeMs(aspect, ingressMs));
  }
  return { lastAspectMs, ingressMs };
});

/**
 * The periods that overlap `date`, unclipped and in order: none, one or two. A sign that the Moon crosses
 * without an aspect extends the period before it. It is the costliest value of a day, so compute it after the
 * first paint.
 */
export function getVoidPeriods(date: IsoDate): VoidPeriod[] {
  assertSupportedDate(date);
  const dayStartMs = getJapanInstant(date).getTime();
  const signIndex = Math.floor(getCumulativeMoonLongitudeDeg(dayStartMs) / SIGN_WIDTH_DEG);

  const periods: VoidPeriod[] = [];
  let ingressDeg = (signIndex + 1) * SIGN_WIDTH_DEG;
  let exit = getSignExit(ingressDeg);
  while (exit.lastAspectMs < dayStartMs + MS_PER_DAY) {
    ingressDeg += SIGN_WIDTH_DEG;
    const nextExit = getSignExit(ingressDeg);
    if (nextExit.lastAspectMs > exit.ingressMs) {
      periods.push({ start: new Date(exit.lastAspectMs), end: new Date(exit.ingressMs) });
    }
    exit = nextExit;
  }
  return periods;
}
