import type { fortune as ja } from '../ja/fortune';

export const fortune: typeof ja = {};
