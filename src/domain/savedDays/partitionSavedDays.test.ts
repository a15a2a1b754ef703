import { partitionSavedDays } from './partitionSavedDays';

const SAVED_DAYS = ['2027-01-01', '2026-03-04', '2026-03-05', '2025-12-31', '2026-03-06'].map((date) => ({
  date,
  note: '',
}));

it('lists upcoming days from today onwards', () => {
  const { upcomingDays } = partitionSavedDays(SAVED_DAYS, '2026-03-05');
  expect(upcomingDays.map(({ date }) => date)).toEqual(['2026-03-05', '2026-03-06', '2027-01-01']);
});

it('lists past days from yesterday backwards', () => {
  const { pastDays } = partitionSavedDays(SAVED_DAYS, '2026-03-05');
  expect(pastDays.map(({ date }) => date)).toEqual(['2026-03-04', '2025-12-31']);
});
