import type { Glossary } from '@/types/glossary';

export const notes: Glossary['notes'] = {
  computedLunarDate:
    'Before 1873, the lunar date and the values based on it, such as rokuyō, are computed. They may differ from the calendars issued at the time.',
  projectedHoliday: 'Holidays after next year are projected from current law and astronomy, and may change.',
};
