import type { events as ja } from '../ja/events';

export const events: typeof ja = {};
