import type { dayDetail as ja } from '../ja/dayDetail';

export const dayDetail: typeof ja = {};
