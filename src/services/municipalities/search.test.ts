import fc from 'fast-check';

import { listMunicipalities } from './lookup';
import { searchMunicipalities } from './search';

function searchNames(query: string): string[] {
  return searchMunicipalities(query).map(({ prefectureName, name }) => prefectureName + name);
}

describe('searchMunicipalities', () => {
  // prettier-ignore
  it.each([
    '札幌市中央区', '札幌中央', '札幌　中央', '北海道札幌市中央区', 'さっぽろしちゅうおうく', 'サッポロ チュウオウ', 'ｻｯﾎﾟﾛ ﾁｭｳｵｳ',
    'sapporo chuo', 'Chūō, Sapporo', 'sapporo-shi chuuou-ku', 'Chuo Ward, Sapporo City', 'ＳＡＰＰＯＲＯ　ＴＹＵＯ',
  ])('puts Chuo, Sapporo first for %j', (query) => {
    expect(searchNames(query)[0]).toBe('北海道札幌市中央区');
  });

  it.each(['東京', '東京都', 'とうきょう', 'トーキョー', 'tokyo', 'toukyou', 'Tōkyō', 'Tôkyô'])(
    'lists Tokyo from its first ward for %j',
    (query) => {
      expect(searchNames(query).slice(0, 2)).toEqual(['東京都千代田区', '東京都中央区']);
    },
  );

  it.each([
    ['茅ケ崎', '神奈川県茅ヶ崎市'],
    ['竜ヶ崎', '茨城県龍ケ崎市'],
    ['塩釜', '宮城県塩竈市'],
    ['Mombetsu', '北海道紋別市'],
    ['Ohtsu', '滋賀県大津市'],
    ['higashi osaka', '大阪府東大阪市'],
    ['北海道虻田郡ニセコ町', '北海道ニセコ町'],
    ['鳥取県西伯郡南部町', '鳥取県南部町'],
    ['赤穂郡上郡町', '兵庫県上郡町'],
    ['愛知県蒲郡市', '愛知県蒲郡市'],
    ['yokohama', '神奈川県横浜市鶴見区'],
    ['大和郡山', '奈良県大和郡山市'],
    ['広島県府中町', '広島県府中町'],
    ['fuchu hiroshima', '広島県府中市'],
  ])('puts the municipality that %j means first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('ranks a whole name, then its prefecture, then a part of a name', () => {
    const names = searchNames('osaka');
    const expectedOrder = ['大阪府大阪市都島区', '大阪府豊中市', '秋田県小坂町'];
    expect(names.filter((name) => expectedOrder.includes(name))).toEqual(expectedOrder);
  });

  it('matches a word that is still being typed', () => {
    expect(searchNames('kamaku')).toEqual(['神奈川県鎌倉市']);
  });

  it('lists everything for a blank query', () => {
    expect(searchMunicipalities('　')).toEqual(listMunicipalities());
  });

  it.each(['london', '|', '.*', '%', '沖縄県札幌市'])('finds nothing for %j', (query) => {
    expect(searchMunicipalities(query)).toEqual([]);
  });

  it('finds any municipality by each of its names', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listMunicipalities()), (municipality) => {
        const { name, kana, englishName, prefectureName, prefectureEnglishName } = municipality;
        for (const query of [name, kana, prefectureName + name, `${englishName}, ${prefectureEnglishName}`]) {
          expect(searchMunicipalities(query)).toContain(municipality);
        }
      }),
      { seed: 1 },
    );
  });
});
