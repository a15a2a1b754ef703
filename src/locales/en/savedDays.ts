import type { savedDays as ja } from '../ja/savedDays';

export const savedDays: typeof ja = {};
