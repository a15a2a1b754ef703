import type { personalDirections as ja } from '../ja/personalDirections';

export const personalDirections: typeof ja = {};
