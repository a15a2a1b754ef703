import fc from 'fast-check';

import { addDays, getDateParts, isRealDate } from '../time';
import { parseTypedDate, validateTypedDate } from './typedDate';

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

describe('parseTypedDate', () => {
  // prettier-ignore
  it.each([
    '19900517', '1990-05-17', '1990/5/17', '1990.5.17', '1990 5 17', ' 1990 / 05 / 17 ', '1990ー5ー17', '1990・5・17',
    '１９９００５１７', '１９９０／５／１７', '1990年5月17日', '1990年 5月 17', '西暦1990年5月17日生まれ', '1990年5月17日（木）',
    '平成2年5月17日', '平成 ２年５月１７日', '平2.5.17', '㍻2年5月17日', 'H2.5.17', 'h02/05/17', 'Ｈ．２．５．１７', 'H020517',
    'Heisei 2-5-17', '平成二年五月十七日', '一九九〇年五月一七日', '17 May 1990', 'May 17th, 1990',
  ])('reads %j as 1990-05-17', (text) => {
    expect(parseTypedDate(text)).toBe('1990-05-17');
  });

  it.each([
    ['令和元年5月1日', '2019-05-01'],
    ['R元.5.1', '2019-05-01'],
    ['平成31年4月30日', '2019-04-30'],
    ['平成元年1月8日', '1989-01-08'],
    ['S64.1.7', '1989-01-07'],
    ['昭和元年12月25日', '1926-12-25'],
    ['昭和三十年十月二十日', '1955-10-20'],
    ['Shōwa 30.10.20', '1955-10-20'],
    ['T1.7.30', '1912-07-30'],
    ['M45.7.29', '1912-07-29'],
  ])('converts the era date %s to %s', (text, expectedDate) => {
    expect(parseTypedDate(text)).toBe(expectedDate);
  });

  it.each([
    ['March 3, 1990', '1990-03-03'],
    ['3 Sept. 1990', '1990-09-03'],
  ])('does not take the month of %s for an era', (text, expectedDate) => {
    expect(parseTypedDate(text)).toBe(expectedDate);
  });

  it.each(['1950-07-01', '1887-12-31'])('does not shift %s by a historical offset of Asia/Tokyo', (date) => {
    expect(parseTypedDate(date)).toBe(date);
  });

  it('reads any date in each notation and either width', () => {
    const dateArbitrary = fc
      .integer({ min: 0, max: 50_000 })
      .map((dayCount) => addDays('1900-01-01', dayCount));
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const { year, month, day } = getDateParts(date);
        const texts = [
          date,
          date.replace(/-/g, ''),
          `${year}/${month}/${day}`,
          `${year}年${month}月${day}日`,
        ];
        for (const text of [...texts, ...texts.map(convertToFullWidth)])
          expect(parseTypedDate(text)).toBe(date);
      }),
      { seed: 1 },
    );
  });

  it('returns a real date or null for any digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^([12]\d{3}|[MTSHR]\d\d?)\/\d\d?\/\d\d?$/), (text) => {
        const date = parseTypedDate(text);
        expect(date === null || isRealDate(date)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('validateTypedDate', () => {
  it.each(['1990/2/30', '1900/2/29', '1990/13/1', '19900500', '平成2年4月31日'])(
    'finds %s impossible',
    (text) => {
      expect(validateTypedDate(text)).toEqual({ isValid: false, error: 'impossible' });
    },
  );

  it.each(['平成元年1月7日', 'S64.1.8', 'H31.5.1', 'R1.4.30', 'H0.5.17', 'M99.1.1'])(
    'finds %s outside its era',
    (text) => {
      expect(validateTypedDate(text)).toEqual({ isValid: false, error: 'outsideEra' });
    },
  );

  it.each(['', '1990/5', '90/5/17', '5/6/1990', '1990111', 'X2.5.17', '17 Mai 1990'])(
    'does not guess at %j',
    (text) => {
      expect(validateTypedDate(text)).toEqual({ isValid: false, error: 'unrecognized' });
    },
  );
});
