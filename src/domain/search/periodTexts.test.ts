import { setPeriodMonth } from './periodTexts';

const TEXTS = { startDate: '2027/07/14', endDate: '2028/07/13' };

it('starts on the first day of the month', () => {
  expect(setPeriodMonth(TEXTS, 'startDate', { year: 2028, month: 2 })).toEqual({
    ...TEXTS,
    startDate: '2028/02/01',
  });
});

it('ends on the last day of the month', () => {
  expect(setPeriodMonth(TEXTS, 'endDate', { year: 2028, month: 2 })).toEqual({
    ...TEXTS,
    endDate: '2028/02/29',
  });
});

it('moves an end that the new start has passed', () => {
  expect(setPeriodMonth(TEXTS, 'startDate', { year: 2028, month: 11 })).toEqual({
    startDate: '2028/11/01',
    endDate: '2028/11/30',
  });
});

it('keeps the start when the end exceeds the limit', () => {
  expect(setPeriodMonth(TEXTS, 'endDate', { year: 2035, month: 1 }).startDate).toBe(TEXTS.startDate);
});
