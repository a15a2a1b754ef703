import type { Municipality } from '../profile';
import { findHomePointError } from './homePoint';

function createMunicipality(code: string, lat: number, lon: number): Municipality {
  return {
    code,
    lat,
    lon,
    name: '',
    kana: '',
    englishName: '',
    prefectureName: '',
    prefectureEnglishName: '',
    officeCode: '',
  };
}

const CHIYODA = createMunicipality('13101', 35.694, 139.754);

it.each([
  ['Tokyo Station', CHIYODA, 35.681, 139.767],
  ['Shimokoshiki in Satsumasendai', createMunicipality('46215', 31.813, 130.304), 31.637, 129.712],
  ['Kuroshima in Mishima', createMunicipality('46303', 31.594, 130.561), 30.83, 129.93],
  ['Takarajima in Toshima', createMunicipality('46304', 31.594, 130.561), 29.15, 129.21],
  ['Hateruma in Taketomi', createMunicipality('47381', 24.34, 124.156), 24.06, 123.78],
  ['Futaba Station', createMunicipality('07546', 36.911, 140.793), 37.453, 141.006],
  ['Minamitorishima in Ogasawara', createMunicipality('13421', 27.094, 142.192), 24.287, 153.98],
])('accepts %s', (_, municipality, lat, lon) => {
  expect(findHomePointError({ lat, lon }, municipality)).toBeNull();
});

it('refuses Utsunomiya as a home in Chiyoda', () => {
  expect(findHomePointError({ lat: 36.555, lon: 139.883 }, CHIYODA)).toBe('tooFarFromMunicipality');
});

it.each([
  [90, 139],
  [-35, 139],
  [35, -120],
  [NaN, NaN],
])('refuses %d, %d as outside Japan', (lat, lon) => {
  expect(findHomePointError({ lat, lon }, CHIYODA)).toBe('outsideJapan');
});
