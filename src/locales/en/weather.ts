import type { weather as ja } from '../ja/weather';

export const weather: typeof ja = {};
