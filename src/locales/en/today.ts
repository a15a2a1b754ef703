import type { today as ja } from '../ja/today';

export const today: typeof ja = {
  lunarDate: 'Lunar month {{month}}, day {{day}}',
  leapLunarDate: 'Leap lunar month {{month}}, day {{day}}',
  solarTermStart: '{{term}} begins',
  almanac: 'Today’s almanac',
  mercury: { label: 'Mercury', direct: 'direct', retrograde: 'retrograde' },
  voidOfCourse: { label: 'Void', none: 'none today' },
  yesterdayAt: 'yesterday {{time}}',
  todayAt: 'today {{time}}',
  tomorrowAt: 'tomorrow {{time}}',
  homePrompt: {
    title: 'Add your postal code',
    message: 'See the weather, sunrise and sunset where you live.',
  },
};
