import type { Season, SolarTerm, Zassetsu } from '@/domain/almanac';
import type { Term } from '@/types/term';

import { createTerm, createTranslatedTerm } from './createTerm';

export const solarTerms: Record<SolarTerm, Term> = {
  risshun: createTerm('立春', 'risshun', 'Start of spring'),
  usui: createTerm('雨水', 'usui', 'Snow turns to rain'),
  keichitsu: createTerm('啓蟄', 'keichitsu', 'Insects wake'),
  shunbun: createTerm('春分', 'shunbun', 'Spring equinox'),
  seimei: createTerm('清明', 'seimei', 'Clear and bright'),
  kokuu: createTerm('穀雨', 'kokuu', 'Rain for the grain'),
  rikka: createTerm('立夏', 'rikka', 'Start of summer'),
  shoman: createTerm('小満', 'shōman', 'Life fills out'),
  boshu: createTerm('芒種', 'bōshu', 'Time to sow grain'),
  geshi: createTerm('夏至', 'geshi', 'Summer solstice'),
  shousho: createTerm('小暑', 'shōsho', 'Lesser heat'),
  taisho: createTerm('大暑', 'taisho', 'Greater heat'),
  risshu: createTerm('立秋', 'risshū', 'Start of autumn'),
  shosho: createTerm('処暑', 'shosho', 'Heat eases'),
  hakuro: createTerm('白露', 'hakuro', 'White dew'),
  shubun: createTerm('秋分', 'shūbun', 'Autumn equinox'),
  kanro: createTerm('寒露', 'kanro', 'Cold dew'),
  soko: createTerm('霜降', 'sōkō', 'Frost falls'),
  ritto: createTerm('立冬', 'rittō', 'Start of winter'),
  shosetsu: createTerm('小雪', 'shōsetsu', 'Lesser snow'),
  taisetsu: createTerm('大雪', 'taisetsu', 'Greater snow'),
  toji: createTerm('冬至', 'tōji', 'Winter solstice'),
  shokan: createTerm('小寒', 'shōkan', 'Lesser cold'),
  daikan: createTerm('大寒', 'daikan', 'Greater cold'),
};

export const seasons: Record<Season, Term> = {
  spring: createTranslatedTerm('春', 'haru', 'Spring'),
  summer: createTranslatedTerm('夏', 'natsu', 'Summer'),
  autumn: createTranslatedTerm('秋', 'aki', 'Autumn'),
  winter: createTranslatedTerm('冬', 'fuyu', 'Winter'),
};

export const doyo: Record<Season, Term> = {
  spring: createTerm('春の土用', 'haru no doyō', 'Last days of spring', 'Spring doyō'),
  summer: createTerm('夏の土用', 'natsu no doyō', 'Last days of summer', 'Summer doyō'),
  autumn: createTerm('秋の土用', 'aki no doyō', 'Last days of autumn', 'Autumn doyō'),
  winter: createTerm('冬の土用', 'fuyu no doyō', 'Last days of winter', 'Winter doyō'),
};

export const zassetsu: Record<Zassetsu, Term> = {
  setsubun: createTerm('節分', 'setsubun', 'Eve of spring'),
  springHigan: createTerm('春の彼岸', 'haru no higan', 'Spring equinox week', 'Spring higan'),
  hachijuhachiya: createTerm('八十八夜', 'hachijūhachiya', 'Eighty-eighth night'),
  nyubai: createTerm('入梅', 'nyūbai', 'Start of the rains'),
  hangesho: createTerm('半夏生', 'hangeshō', 'End of rice planting'),
  nihyakutoka: createTerm('二百十日', 'nihyakutōka', 'The 210th day'),
  autumnHigan: createTerm('秋の彼岸', 'aki no higan', 'Autumn equinox week', 'Autumn higan'),
};
