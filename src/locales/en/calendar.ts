import type { calendar as ja } from '../ja/calendar';

export const calendar: typeof ja = {};
