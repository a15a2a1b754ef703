import type { drawer as ja } from '../ja/drawer';

export const drawer: typeof ja = {
  Today: 'Today',
  Calendar: 'Calendar',
  EhoMap: 'Ehō Map',
  DirectionMap: 'Direction Map',
  Articles: 'Readings',
  Fortune: 'Fortune',
  Settings: 'Settings',
};
