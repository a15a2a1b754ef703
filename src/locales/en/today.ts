import type { today as ja } from '../ja/today';

export const today: typeof ja = {};
