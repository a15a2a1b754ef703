import { romanizePlaceName } from './romanizePlaceName';

it.each([
  ['せんそうじ', 'Sensōji'],
  ['とうきょうだいじんぐう', 'Tōkyō Daijingū'],
  ['おおみやはちまんぐう', 'Ōmiya Hachimangū'],
  ['ゆもとおんせん', 'Yumoto Onsen'],
  ['かつうらおんせん', 'Katsuura Onsen'],
  ['なみのうえぐう', 'Naminouegū'],
  ['ほてるにゅーぐらんど', 'Hoteru Nyūgurando'],
])('writes %s as %s', (kana, expectedName) => {
  expect(romanizePlaceName(kana)).toBe(expectedName);
});
