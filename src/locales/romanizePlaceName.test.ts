import { romanizePlaceName } from './romanizePlaceName';

it.each([
  ['せんそうじ', 'Sensōji'],
  ['とうきょうだいじんぐう', 'Tōkyō Daijingū'],
  ['おおみやはちまんぐう', 'Ōmiya Hachimangū'],
  ['ゆもとおんせん', 'Yumoto Onsen'],
  ['かつうらおんせん', 'Katsuura Onsen'],
  ['ごうらおんせん', 'Gōra Onsen'],
  ['こうちはちまんぐう', 'Kōchi Hachimangū'],
  ['ちょうらくじ', 'Chōrakuji'],
  ['すさのおじんじゃ', 'Susanoo Jinja'],
  ['いずもおおやしろ', 'Izumoōyashiro'],
  ['しまかんこうほてる', 'Shima Kankō Hotel'],
  ['なみのうえぐう', 'Naminouegū'],
])('writes %s as %s', (kana, expectedName) => {
  expect(romanizePlaceName(kana)).toBe(expectedName);
});

it.each([
  ['ほてるにゅーおーたに', 'Hotel New Ōtani'],
  ['ぐらんどぷりんすほてるたかなわ', 'Grand Prince Hotel Takanawa'],
  ['ひるとんとうきょうべい', 'Hilton Tōkyō Bay'],
  ['ぐらんでぃあほうせん', 'Grandia Hōsen'],
])('spells the loanwords of %s as %s', (kana, expectedName) => {
  expect(romanizePlaceName(kana)).toBe(expectedName);
});
