import type { today as ja } from '../ja/today';

export const today: typeof ja = {
  lunarDate: 'Lunar {{date}}',
  solarTermStart: '{{term}} begins',
  almanac: 'Today’s almanac',
  mercury: { label: 'Mercury', direct: 'direct', retrograde: 'retrograde' },
  voidOfCourse: { label: 'Void', none: 'none today' },
  relativeDay: { yesterday: 'yesterday', today: 'today', tomorrow: 'tomorrow' },
  homePrompt: {
    title: 'Add your postal code',
    message: 'See the weather, sunrise and sunset where you live.',
  },
};
