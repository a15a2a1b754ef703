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
  /** Bounds on the time at which the aspect was exact. */
  earliestMs: number;
  latestMs: number;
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
  const getExactMs = (degPerDay: number) => timeMs - ((angleDeg - aspectDeg) / degPerDay) * MS_PER_DAY;
  return {
    body,
    aspectDeg,
    earliestMs: getExactMs(MIN_RELATIVE_DEG_PER_DAY),
    latestMs: getExactMs(MAX_RELATIVE_DEG_PER_DAY),
  };
}

/** Negative before the aspect is exact, and positive after. */
function getSeparationDeg({ body, aspectDeg }: PastAspect, timeMs: number): number {
  return getSignedAngleDeg(
    getCumulativeMoonLongitudeDeg(timeMs) - getBodyLongitudeDeg(body, timeMs) - aspectDeg,
  );
}

/** The Moon's entry into the sign at the cumulative longitude `ingressDeg`. Aspects are computed on demand. */
const getIngress = memoizeBounded(CACHE_SIZE, (ingressDeg: number) => {
  const ingressMs = getMoonLongitudeTimeMs(ingressDeg);
  return {
    ingressMs,
    getAspect: memoizeBounded(ASPECT_BODIES.length, (body: AspectBody) =>
      getPastAspect(body, ingressDeg, ingressMs),
    ),
  };
});

/** When the Moon makes its last aspect to any body before it reaches `ingressDeg`. */
const getLastAspectMs = memoizeBounded(CACHE_SIZE, (ingressDeg: number) => {
  const { ingressMs, getAspect } = getIngress(ingressDeg);
  const aspects = ASPECT_BODIES.map(getAspect).sort((first, second) => second.latestMs - first.latestMs);

  // Solving an aspect is the costly step, so skip each one that precedes the latest so far.
  let lastAspectMs = -Infinity;
  for (const aspect of aspects) {
    const isLater =
      aspect.earliestMs > lastAspectMs ||
      (aspect.latestMs > lastAspectMs && getSeparationDeg(aspect, lastAspectMs) < 0);
    if (isLater) {
      // The extra hours keep the root inside the interval when the aspect is nearly exact at the ingress.
      lastAspectMs = findAscendingRootMs(
        (timeMs) => getSeparationDeg(aspect, timeMs),
        aspect.earliestMs - MS_PER_HOUR,
        ingressMs + MS_PER_HOUR,
      );
    }
  }
  return lastAspectMs;
});

/** Whether the last aspect before `ingressDeg` precedes `timeMs`. The bounds of one aspect often decide it. */
function isVoidBefore(ingressDeg: number, timeMs: number): boolean {
  const { getAspect } = getIngress(ingressDeg);
  return (
    ASPECT_BODIES.every((body) => getAspect(body).earliestMs < timeMs) && getLastAspectMs(ingressDeg) < timeMs
  );
}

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
  while (isVoidBefore(ingressDeg, dayStartMs + MS_PER_DAY)) {
    const { ingressMs } = getIngress(ingressDeg);
    const continuesThroughNextSign = isVoidBefore(ingressDeg + SIGN_WIDTH_DEG, ingressMs);
    if (!continuesThroughNextSign) {
      periods.push({ start: new Date(getLastAspectMs(ingressDeg)), end: new Date(ingressMs) });
    }
    ingressDeg += SIGN_WIDTH_DEG;
  }
  return periods;
}
