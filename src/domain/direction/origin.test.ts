import type { Home } from '../profile';
import { getOriginCoordinates, originSchema, type Origin } from './origin';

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
