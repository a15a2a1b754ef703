import fc from 'fast-check';

import { formatPostalCode, parsePostalCode } from './postalCode';

const postalCodeArbitrary = fc.stringMatching(/^[0-9]{7}$/);

describe('parsePostalCode', () => {
  it.each([
    '1000001',
    '100-0001',
    '１００－０００１',
    '100ー0001',
    '〒100-0001',
    ' 100 0001 ',
    '〒　100ｰ0001\n',
    '\u202a100-0001\u202c',
  ])('reads %j as 1000001', (text) => {
    expect(parsePostalCode(text)).toBe('1000001');
  });

  it.each([...'‐‑‒–—―−﹣─～〜'])('accepts %s as the dash', (dash) => {
    expect(parsePostalCode(`100${dash}0001`)).toBe('1000001');
  });

  it('keeps a leading zero', () => {
    expect(parsePostalCode('0600000')).toBe('0600000');
  });

  it.each(['', '100000', '1000001-0000', '100-000l', '100-0001 千代田区'])('rejects %j', (text) => {
    expect(parsePostalCode(text)).toBeNull();
  });

  it('reads back any formatted code', () => {
    fc.assert(
      fc.property(postalCodeArbitrary, (postalCode) => {
        expect(parsePostalCode(formatPostalCode(postalCode))).toBe(postalCode);
      }),
      { seed: 1 },
    );
  });
});
