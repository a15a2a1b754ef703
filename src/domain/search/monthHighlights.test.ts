import { getMonthHighlights } from '.';

it('lists a tenshanichi and the days that are both taian and ichiryū', () => {
  expect(
    getMonthHighlights({ year: 2026, month: 3 }).map(({ date, luckyMarks }) => [date, luckyMarks]),
  ).toEqual([
    ['2026-03-05', ['tenshanichi', 'taian', 'ichiryu']],
    ['2026-03-17', ['taian', 'ichiryu']],
  ]);
});

it('names the unlucky marks that overlap a highlight', () => {
  expect(getMonthHighlights({ year: 2026, month: 7 })).toContainEqual({
    date: '2026-07-19',
    luckyMarks: ['tenshanichi', 'taian', 'ichiryu'],
    unluckyMarks: ['fujoju', 'sanrinbo', 'jushi'],
  });
});

it('rejects a month outside 1600–2200', () => {
  expect(() => getMonthHighlights({ year: 2201, month: 1 })).toThrow(RangeError);
});
