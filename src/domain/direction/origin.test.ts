import type { Home } from '../profile';
import {
  createCityOrigin,
  formatOriginParameter,
  getOriginCoordinates,
  HOME_ORIGIN,
  originSchema,
  parseOriginParameter,
  type Origin,
} from './origin';

const POINT: Origin = { kind: 'point', lat: 34.7, lon: 135.5 };
const HOME: Home = {
  postalCode: '1000001',
  municipality: {
    code: '13101',
    name: '千代田区',
    kana: 'ちよだく',
    englishName: 'Chiyoda',
    prefectureName: '東京都',
    prefectureEnglishName: 'Tokyo',
    officeCode: '130000',
    lat: 35.694,
    lon: 139.7536,
  },
  exactPoint: { lat: 35.685, lon: 139.75 },
};

describe('originSchema', () => {
  it.each([{ kind: 'home' }, { kind: 'city', municipalityCode: '01101', lat: 43.05, lon: 141.34 }, POINT])(
    'accepts %j',
    (origin) => {
      expect(originSchema.validateSync(origin)).toEqual(origin);
    },
  );

  it.each([
    null,
    undefined,
    { ...POINT, kind: 'office' },
    { ...POINT, kind: 'city' },
    { ...POINT, lat: 91 },
    { ...POINT, lon: NaN },
  ])('rejects %j', (origin) => {
    expect(originSchema.isValidSync(origin)).toBe(false);
  });
});

describe('getOriginCoordinates', () => {
  it('uses the current home for the home origin', () => {
    expect(getOriginCoordinates({ kind: 'home' }, HOME)).toEqual({ lat: 35.685, lon: 139.75 });
  });

  it('is null for the home origin without a home', () => {
    expect(getOriginCoordinates({ kind: 'home' }, null)).toBeNull();
  });

  it('ignores the home for a point', () => {
    expect(getOriginCoordinates(POINT, HOME)).toMatchObject({ lat: 34.7, lon: 135.5 });
  });
});

describe('parseOriginParameter', () => {
  const findMunicipality = (code: string) => (code === HOME.municipality.code ? HOME.municipality : null);

  it.each([HOME_ORIGIN, createCityOrigin(HOME.municipality), POINT])('restores %j', (origin) => {
    expect(parseOriginParameter(formatOriginParameter(origin), findMunicipality)).toEqual(origin);
  });

  it.each(['', '99999', '91,139', '35,181', '35.1.2,139', '35'])('refuses "%s"', (text) => {
    expect(parseOriginParameter(text, findMunicipality)).toBeNull();
  });
});
