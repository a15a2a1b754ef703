import { findDoyoPeriod, findHassenPeriod, findZassetsu, getZassetsu } from '.';

it('dates the zassetsu of a year', () => {
  expect(getZassetsu(2025).map(({ id, startDate, endDate }) => [id, startDate, endDate])).toEqual([
    ['setsubun', '2025-02-02', '2025-02-02'],
    ['springHigan', '2025-03-17', '2025-03-23'],
    ['hachijuhachiya', '2025-05-01', '2025-05-01'],
    ['nyubai', '2025-06-11', '2025-06-11'],
    ['hangesho', '2025-07-01', '2025-07-01'],
    ['nihyakutoka', '2025-08-31', '2025-08-31'],
    ['autumnHigan', '2025-09-20', '2025-09-26'],
  ]);
});

it('finds higan through its last day', () => {
  expect(['2025-03-23', '2025-03-24'].map((date) => findZassetsu(date)?.id)).toEqual([
    'springHigan',
    undefined,
  ]);
});

it("finds January's doyō as winter's", () => {
  expect(findDoyoPeriod('2025-02-02')).toMatchObject({
    season: 'winter',
    startDate: '2025-01-17',
    endDate: '2025-02-02',
  });
});

it('finds the hassen that holds a date', () => {
  expect(['2024-02-17', '2024-02-20'].map(findHassenPeriod)).toEqual([
    null,
    { startDate: '2024-02-18', endDate: '2024-02-29' },
  ]);
});
