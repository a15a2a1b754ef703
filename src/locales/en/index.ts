import type { ja } from '../ja';
import { about } from './about';
import { ad } from './ad';
import { articles } from './articles';
import { calendar } from './calendar';
import { common } from './common';
import { dayDetail } from './dayDetail';
import { drawer } from './drawer';
import { events } from './events';
import { faults } from './faults';
import { fortune } from './fortune';
import { map } from './map';
import { notice } from './notice';
import { onboarding } from './onboarding';
import { personalDirections } from './personalDirections';
import { profile } from './profile';
import { savedDays } from './savedDays';
import { search } from './search';
import { settings } from './settings';
import { today } from './today';
import { weather } from './weather';

export const en: typeof ja = {
  about,
  ad,
  articles,
  calendar,
  common,
  dayDetail,
  drawer,
  events,
  faults,
  fortune,
  map,
  notice,
  onboarding,
  personalDirections,
  profile,
  savedDays,
  search,
  settings,
  today,
  weather,
};
