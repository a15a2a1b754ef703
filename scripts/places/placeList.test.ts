import { parsePlaceList } from './placeList';

const HEADER = 'category\tname\tkana\tmunicipality_code\tlatitude\tlongitude\tis_approximate';

describe('parsePlaceList', () => {
  it('converts a row to a record', () => {
    expect(parsePlaceList(`${HEADER}\nlodging\t奈良屋\tならや\t10426\t36.622\t138.596\ttrue\n`)).toEqual([
      { category: 'lodging', name: '奈良屋', kana: 'ならや', lat: 36.622, lon: 138.596, isApproximate: true },
    ]);
  });

  it.each([
    ['category', 'castle\t奈良屋\tならや\t10426\t36.622\t138.596\ttrue'],
    ['latitude', 'lodging\t奈良屋\tならや\t10426\t\t138.596\ttrue'],
    ['longitude', 'lodging\t奈良屋\tならや\t10426\t36.622\t36.622\ttrue'],
    ['is_approximate', 'lodging\t奈良屋\tならや\t10426\t36.622\t138.596\tmaybe'],
  ])('names the line and column of an invalid %s', (column, row) => {
    expect(() => parsePlaceList(`${HEADER}\n${row}\n`)).toThrow(new RegExp(`line 2 .*${column}`));
  });
});
