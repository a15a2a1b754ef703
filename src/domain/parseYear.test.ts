import { parseYear } from './parseYear';

it.each(['2025', '２０２５', ' 2025年 '])('reads "%s" as 2025', (text) => {
  expect(parseYear(text)).toBe(2025);
});

it.each(['', '25', '1599', '2201', '2e3', '2025.5'])('rejects "%s"', (text) => {
  expect(parseYear(text)).toBeNull();
});
