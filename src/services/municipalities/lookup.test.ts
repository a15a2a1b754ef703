import fc from 'fast-check';
import { getAddress } from 'yubin';

import {
  findMunicipalityByCode,
  findMunicipalityByPostalCode,
  findNearestMunicipality,
  listMunicipalities,
} from './lookup';

describe('findMunicipalityByPostalCode', () => {
  it('describes Chiyoda for 1000001', () => {
    expect(findMunicipalityByPostalCode('1000001')).toEqual({
      code: '13101',
      name: '千代田区',
      kana: 'ちよだく',
      englishName: 'Chiyoda',
      prefectureName: '東京都',
      prefectureEnglishName: 'Tokyo',
      lat: expect.closeTo(35.69, 1),
      lon: expect.closeTo(139.75, 1),
      officeCode: '130000',
    });
  });

  it.each([
    ['a leading zero', '0600000', '札幌市中央区'],
    ['a business code', '1638001', '新宿区'],
    ['the lowest code', '0010000', '札幌市北区'],
    ['the highest code', '9998531', '遊佐町'],
    ['a ward formed in 2024', '4340038', '浜松市浜名区'],
    ['a code as pasted', '〒１００－０００１', '千代田区'],
  ])('resolves %s', (_description, postalCode, expectedName) => {
    expect(findMunicipalityByPostalCode(postalCode)?.name).toBe(expectedName);
  });

  it.each(['0000000', '9999999', '100000', '600000', ''])('finds nothing for %j', (postalCode) => {
    expect(findMunicipalityByPostalCode(postalCode)).toBeNull();
  });

  it.each([
    ['Obihiro', '0800010', '014100'],
    ['Amami', '8940025', '460100'],
    ['Ishigaki', '9070012', '474000'],
  ])('gives %s the office whose file holds it', (_name, postalCode, expectedOfficeCode) => {
    expect(findMunicipalityByPostalCode(postalCode)?.officeCode).toBe(expectedOfficeCode);
  });

  it("agrees with Japan Post's data on assigned and unassigned codes", () => {
    // Most assigned codes have 0 as their fourth digit.
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9]{3}0[018][0-9]{2}$/), (postalCode) => {
        expect(findMunicipalityByPostalCode(postalCode)?.code).toBe(getAddress(postalCode)?.jisCode);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('findMunicipalityByCode', () => {
  it.each([
    ['01101', 'さっぽろしちゅうおうく', 'Chuo, Sapporo'],
    ['01395', 'にせこちょう', 'Niseko'],
    ['01642', 'ひろおちょう', 'Hiroo'],
    ['11211', 'ほんじょうし', 'Honjo'],
    ['12218', 'かつうらし', 'Katsuura'],
    ['13401', 'はちじょうまち', 'Hachijo'],
    ['24202', 'よっかいちし', 'Yokkaichi'],
    ['34302', 'ふちゅうちょう', 'Fuchu Town'],
    ['37205', 'かんおんじし', "Kan'onji"],
  ])('reads %s as %s and %s', (code, kana, englishName) => {
    expect(findMunicipalityByCode(code)).toMatchObject({ kana, englishName });
  });

  it('finds nothing for an abolished ward', () => {
    expect(findMunicipalityByCode('22131')).toBeNull();
  });
});

describe('listMunicipalities', () => {
  it('lists 1,892 municipalities', () => {
    expect(listMunicipalities()).toHaveLength(1892);
  });

  it('repeats no English name within a prefecture', () => {
    const labels = listMunicipalities().map((item) => `${item.englishName}, ${item.prefectureEnglishName}`);
    expect(new Set(labels).size).toBe(labels.length);
  });

  it('has every reading in hiragana', () => {
    expect(listMunicipalities().filter(({ kana }) => !/^[ぁ-ん]+$/.test(kana))).toEqual([]);
  });
});

describe('findNearestMunicipality', () => {
  it.each([
    ['Himeji Castle', { lat: 34.8394, lon: 134.6939 }, '姫路市'],
    ['the sea off Cape Soya', { lat: 45.7, lon: 141.8 }, '稚内市'],
  ])('names the municipality nearest to %s', (_description, point, expectedName) => {
    expect(findNearestMunicipality(point).name).toBe(expectedName);
  });

  it('names Kagoshima at its port, where two island villages have their offices', () => {
    expect(findNearestMunicipality({ lat: 31.594, lon: 130.565 }).name).toBe('鹿児島市');
  });
});
