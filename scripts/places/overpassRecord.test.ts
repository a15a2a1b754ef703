import { convertElementToRecord } from './overpassRecord';

const POINT = { lat: 35, lon: 139 };

describe('convertElementToRecord', () => {
  it.each([
    ['shrine', { amenity: 'place_of_worship', religion: 'shinto' }],
    ['temple', { amenity: 'place_of_worship', religion: 'buddhist' }],
    ['lodging', { tourism: 'hostel' }],
    ['lodging', { tourism: 'hotel', 'bath:type': 'onsen' }],
    ['onsen', { natural: 'hot_spring' }],
    ['onsen', { amenity: 'public_bath', 'bath:type': 'onsen' }],
  ])('gives the category %s for %j', (category, tags) => {
    expect(convertElementToRecord({ ...POINT, tags: { name: '白山', ...tags } })).toMatchObject({ category });
  });

  it('locates a way by its centre', () => {
    expect(convertElementToRecord({ center: POINT, tags: { name: '白山' } })).toMatchObject(POINT);
  });

  it('prefers the Japanese name', () => {
    const tags = { name: '浅草寺 (Sensō-ji)', 'name:ja': '浅草寺' };

    expect(convertElementToRecord({ ...POINT, tags })).toMatchObject({ name: '浅草寺' });
  });

  it('converts a katakana reading to hiragana', () => {
    const tags = { name: '浅草寺', 'name:ja_kana': 'センソウジ' };

    expect(convertElementToRecord({ ...POINT, tags })).toMatchObject({ kana: 'せんそうじ' });
  });

  it.each([{ tags: { name: '白山' } }, { ...POINT, tags: { name: ' ' } }])('skips %j', (element) => {
    expect(convertElementToRecord(element)).toBeNull();
  });
});
