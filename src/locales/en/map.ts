import type { map as ja } from '../ja/map';

export const map: typeof ja = {};
