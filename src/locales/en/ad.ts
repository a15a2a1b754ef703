import type { ad as ja } from '../ja/ad';

export const ad: typeof ja = { label: 'Ad' };
