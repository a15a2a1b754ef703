import { lazy, number, object, string, type ObjectSchema } from 'yup';

import type { Coordinates } from '../geo';
import { getHomeCoordinates, type Home, type Municipality } from '../profile';

/** Holds no coordinates, so that a saved preset follows the home when it changes. */
export interface HomeOrigin {
  kind: 'home';
}

/** A municipality's centre. The label is looked up by code, in the current language. */
export interface CityOrigin extends Coordinates {
  kind: 'city';
  municipalityCode: string;
}

export interface PointOrigin extends Coordinates {
  kind: 'point';
}

export type Origin = HomeOrigin | CityOrigin | PointOrigin;

export const HOME_ORIGIN: HomeOrigin = { kind: 'home' };

export function createCityOrigin({ code, lat, lon }: Municipality): CityOrigin {
  return { kind: 'city', municipalityCode: code, lat, lon };
}

export function createPointOrigin({ lat, lon }: Coordinates): PointOrigin {
  return { kind: 'point', lat, lon };
}

const coordinateFields = {
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
};

const homeOriginSchema: ObjectSchema<HomeOrigin> = object({
  kind: string<'home'>().required().oneOf(['home']),
});

const cityOriginSchema: ObjectSchema<CityOrigin> = object({
  kind: string<'city'>().required().oneOf(['city']),
  municipalityCode: string()
    .required()
    .matches(/^\d{5}$/),
  ...coordinateFields,
});

const pointOriginSchema: ObjectSchema<PointOrigin> = object({
  kind: string<'point'>().required().oneOf(['point']),
  ...coordinateFields,
});

export const originSchema = lazy((value?: { kind?: unknown } | null) => {
  if (value?.kind === 'home') return homeOriginSchema;
  return value?.kind === 'city' ? cityOriginSchema : pointOriginSchema;
});

/** `null` for the home origin while no home is registered. */
export function getOriginCoordinates(origin: Origin, home: Home | null): Coordinates | null {
  if (origin.kind !== 'home') return origin;
  return home && getHomeCoordinates(home);
}

/** Whether `origin` stands for a municipality's centre, and not for an exact point. */
export function isMunicipalityCenter(origin: Origin, home: Home | null): boolean {
  return origin.kind === 'city' || (origin.kind === 'home' && !home?.exactPoint);
}

/** An origin as a route parameter: a municipality code, `lat,lon`, or nothing for the home. */
export function formatOriginParameter(origin: Origin): string | undefined {
  if (origin.kind === 'home') return undefined;
  return origin.kind === 'city'
    ? origin.municipalityCode
    : `${origin.lat.toFixed(6)},${origin.lon.toFixed(6)}`;
}

/** The inverse of `formatOriginParameter`; `null` for text that names no origin. */
export function parseOriginParameter(
  text: string | undefined,
  findMunicipality: (code: string) => Municipality | null,
): Origin | null {
  if (text === undefined) return HOME_ORIGIN;
  const municipality = findMunicipality(text);
  if (municipality) return createCityOrigin(municipality);

  const [, lat, lon] = /^(-?[\d.]+),(-?[\d.]+)$/.exec(text) ?? [];
  const origin = createPointOrigin({ lat: Number(lat), lon: Number(lon) });
  return pointOriginSchema.isValidSync(origin) ? origin : null;
}
