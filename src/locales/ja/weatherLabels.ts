import type { WeatherCondition, WeatherQualifier } from '@/domain/weather';

export interface WeatherLabels {
  conditions: Record<WeatherCondition, string>;
  /** Each joins the labels of the primary and the secondary condition. */
  qualifiers: Record<WeatherQualifier, (primary: string, secondary: string) => string>;
}

export const weatherLabels: WeatherLabels = {
  conditions: {
    clear: '晴れ',
    cloudy: 'くもり',
    fog: '霧',
    fogOrDrizzle: '霧か霧雨',
    rain: '雨',
    intermittentRain: '雨 時々 やむ',
    brieflyHeavyRain: '雨 一時 強まる',
    heavyRain: '大雨',
    rainstorm: '暴風雨',
    rainOrSnow: '雨か雪',
    sleet: 'みぞれ',
    rainOrThunder: '雨か雷雨',
    rainWithThunder: '雷を伴う雨',
    thunderstorm: '雷雨',
    snow: '雪',
    intermittentSnow: '雪 時々 やむ',
    brieflyHeavySnow: '雪 一時 強まる',
    heavySnow: '大雪',
    snowWithWind: '強い風と雪',
    blizzard: '暴風雪',
    snowOrRain: '雪か雨',
    snowWithThunder: '雷を伴う雪',
  },
  qualifiers: {
    atTimes: (primary, secondary) => `${primary} 時々 ${secondary}`,
    briefly: (primary, secondary) => `${primary} 一時 ${secondary}`,
    later: (primary, secondary) => `${primary} のち ${secondary}`,
    laterAtTimes: (primary, secondary) => `${primary} のち 時々 ${secondary}`,
    laterBriefly: (primary, secondary) => `${primary} のち 一時 ${secondary}`,
    atDawn: (primary, secondary) => `${primary} 明け方は ${secondary}`,
    afterMorning: (primary, secondary) => `朝は ${primary} のち ${secondary}`,
    brieflyInMorning: (primary, secondary) => `${primary} 朝は 一時 ${secondary}`,
    atTimesInDaytime: (primary, secondary) => `${primary} 日中は 時々 ${secondary}`,
    fromMidday: (primary, secondary) => `${primary} 昼ごろから ${secondary}`,
    inAfternoon: (primary, secondary) => `${primary} 午後は ${secondary}`,
    brieflyInEvening: (primary, secondary) => `${primary} 夕方は 一時 ${secondary}`,
    fromEvening: (primary, secondary) => `${primary} 夕方から ${secondary}`,
    atNight: (primary, secondary) => `${primary} 夜は ${secondary}`,
    morningAndEvening: (primary, secondary) => `${primary} 朝夕は ${secondary}`,
    brieflyMorningAndEvening: (primary, secondary) => `${primary} 朝夕は 一時 ${secondary}`,
    inMountains: (primary, secondary) => `${primary} 山沿いは ${secondary}`,
    onCoast: (primary, secondary) => `${primary} 海沿いは ${secondary}`,
  },
};
