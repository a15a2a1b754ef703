export type WeatherCondition =
  | 'clear'
  | 'fog'
  | 'cloudy'
  | 'rain'
  | 'intermittentRain'
  | 'rainOrSnow'
  | 'heavyRain'
  | 'rainstorm'
  | 'brieflyHeavyRain'
  | 'snowOrRain'
  | 'rainWithThunder'
  | 'snow'
  | 'intermittentSnow'
  | 'heavySnow'
  | 'snowWithWind'
  | 'blizzard'
  | 'brieflyHeavySnow'
  | 'snowWithThunder'
  | 'rainOrThunder'
  | 'thunderstorm'
  | 'fogOrDrizzle'
  | 'sleet';

/** When or where the secondary condition occurs. */
export type WeatherQualifier =
  | 'atTimes'
  | 'briefly'
  | 'laterAtTimes'
  | 'later'
  | 'laterBriefly'
  | 'brieflyMorningAndEvening'
  | 'brieflyInMorning'
  | 'brieflyInEvening'
  | 'inMountains'
  | 'inAfternoon'
  | 'fromMidday'
  | 'fromEvening'
  | 'atNight'
  | 'afterMorning'
  | 'atDawn'
  | 'morningAndEvening'
  | 'atTimesInDaytime'
  | 'onCoast';

export type WeatherParts =
  | readonly [primary: WeatherCondition]
  | readonly [primary: WeatherCondition, qualifier: WeatherQualifier, secondary: WeatherCondition];

/** The meaning of each JMA weather code. */
export const WEATHER_PARTS_BY_CODE: Readonly<Record<string, WeatherParts>> = {
  100: ['clear'],
  101: ['clear', 'atTimes', 'cloudy'],
  102: ['clear', 'briefly', 'rain'],
  103: ['clear', 'atTimes', 'rain'],
  104: ['clear', 'briefly', 'snow'],
  105: ['clear', 'atTimes', 'snow'],
  106: ['clear', 'briefly', 'rainOrSnow'],
  107: ['clear', 'atTimes', 'rainOrSnow'],
  108: ['clear', 'briefly', 'rainOrThunder'],
  110: ['clear', 'laterAtTimes', 'cloudy'],
  111: ['clear', 'later', 'cloudy'],
  112: ['clear', 'laterBriefly', 'rain'],
  113: ['clear', 'laterAtTimes', 'rain'],
  114: ['clear', 'later', 'rain'],
  115: ['clear', 'laterBriefly', 'snow'],
  116: ['clear', 'laterAtTimes', 'snow'],
  117: ['clear', 'later', 'snow'],
  118: ['clear', 'later', 'rainOrSnow'],
  119: ['clear', 'later', 'rainOrThunder'],
  120: ['clear', 'brieflyMorningAndEvening', 'rain'],
  121: ['clear', 'brieflyInMorning', 'rain'],
  122: ['clear', 'brieflyInEvening', 'rain'],
  123: ['clear', 'inMountains', 'thunderstorm'],
  124: ['clear', 'inMountains', 'snow'],
  125: ['clear', 'inAfternoon', 'thunderstorm'],
  126: ['clear', 'fromMidday', 'rain'],
  127: ['clear', 'fromEvening', 'rain'],
  128: ['clear', 'atNight', 'rain'],
  130: ['fog', 'afterMorning', 'clear'],
  131: ['clear', 'atDawn', 'fog'],
  132: ['clear', 'morningAndEvening', 'cloudy'],
  140: ['clear', 'atTimes', 'rainWithThunder'],
  160: ['clear', 'briefly', 'snowOrRain'],
  170: ['clear', 'atTimes', 'snowOrRain'],
  181: ['clear', 'later', 'snowOrRain'],
  200: ['cloudy'],
  201: ['cloudy', 'atTimes', 'clear'],
  202: ['cloudy', 'briefly', 'rain'],
  203: ['cloudy', 'atTimes', 'rain'],
  204: ['cloudy', 'briefly', 'snow'],
  205: ['cloudy', 'atTimes', 'snow'],
  206: ['cloudy', 'briefly', 'rainOrSnow'],
  207: ['cloudy', 'atTimes', 'rainOrSnow'],
  208: ['cloudy', 'briefly', 'rainOrThunder'],
  209: ['fog'],
  210: ['cloudy', 'laterAtTimes', 'clear'],
  211: ['cloudy', 'later', 'clear'],
  212: ['cloudy', 'laterBriefly', 'rain'],
  213: ['cloudy', 'laterAtTimes', 'rain'],
  214: ['cloudy', 'later', 'rain'],
  215: ['cloudy', 'laterBriefly', 'snow'],
  216: ['cloudy', 'laterAtTimes', 'snow'],
  217: ['cloudy', 'later', 'snow'],
  218: ['cloudy', 'later', 'rainOrSnow'],
  219: ['cloudy', 'later', 'rainOrThunder'],
  220: ['cloudy', 'brieflyMorningAndEvening', 'rain'],
  221: ['cloudy', 'brieflyInMorning', 'rain'],
  222: ['cloudy', 'brieflyInEvening', 'rain'],
  223: ['cloudy', 'atTimesInDaytime', 'clear'],
  224: ['cloudy', 'fromMidday', 'rain'],
  225: ['cloudy', 'fromEvening', 'rain'],
  226: ['cloudy', 'atNight', 'rain'],
  228: ['cloudy', 'fromMidday', 'snow'],
  229: ['cloudy', 'fromEvening', 'snow'],
  230: ['cloudy', 'atNight', 'snow'],
  231: ['cloudy', 'onCoast', 'fogOrDrizzle'],
  240: ['cloudy', 'atTimes', 'rainWithThunder'],
  250: ['cloudy', 'atTimes', 'snowWithThunder'],
  260: ['cloudy', 'briefly', 'snowOrRain'],
  270: ['cloudy', 'atTimes', 'snowOrRain'],
  281: ['cloudy', 'later', 'snowOrRain'],
  300: ['rain'],
  301: ['rain', 'atTimes', 'clear'],
  302: ['intermittentRain'],
  303: ['rain', 'atTimes', 'snow'],
  304: ['rainOrSnow'],
  306: ['heavyRain'],
  308: ['rainstorm'],
  309: ['rain', 'briefly', 'snow'],
  311: ['rain', 'later', 'clear'],
  313: ['rain', 'later', 'cloudy'],
  314: ['rain', 'laterAtTimes', 'snow'],
  315: ['rain', 'later', 'snow'],
  316: ['rainOrSnow', 'later', 'clear'],
  317: ['rainOrSnow', 'later', 'cloudy'],
  320: ['rain', 'afterMorning', 'clear'],
  321: ['rain', 'afterMorning', 'cloudy'],
  322: ['rain', 'brieflyMorningAndEvening', 'snow'],
  323: ['rain', 'fromMidday', 'clear'],
  324: ['rain', 'fromEvening', 'clear'],
  325: ['rain', 'atNight', 'clear'],
  326: ['rain', 'fromEvening', 'snow'],
  327: ['rain', 'atNight', 'snow'],
  328: ['brieflyHeavyRain'],
  329: ['rain', 'briefly', 'sleet'],
  340: ['snowOrRain'],
  350: ['rainWithThunder'],
  361: ['snowOrRain', 'later', 'clear'],
  371: ['snowOrRain', 'later', 'cloudy'],
  400: ['snow'],
  401: ['snow', 'atTimes', 'clear'],
  402: ['intermittentSnow'],
  403: ['snow', 'atTimes', 'rain'],
  405: ['heavySnow'],
  406: ['snowWithWind'],
  407: ['blizzard'],
  409: ['snow', 'briefly', 'rain'],
  411: ['snow', 'later', 'clear'],
  413: ['snow', 'later', 'cloudy'],
  414: ['snow', 'later', 'rain'],
  420: ['snow', 'afterMorning', 'clear'],
  421: ['snow', 'afterMorning', 'cloudy'],
  422: ['snow', 'fromMidday', 'rain'],
  423: ['snow', 'fromEvening', 'rain'],
  425: ['brieflyHeavySnow'],
  426: ['snow', 'later', 'sleet'],
  427: ['snow', 'briefly', 'sleet'],
  450: ['snowWithThunder'],
};

/** A code that the table lacks is described by its hundreds digit: 1 clear, 2 cloudy, 3 rain, 4 snow. */
export function getWeatherParts(weatherCode: string): WeatherParts {
  const parts = WEATHER_PARTS_BY_CODE[weatherCode] ?? WEATHER_PARTS_BY_CODE[`${weatherCode.charAt(0)}00`];
  if (!parts) {
    throw new RangeError(`weatherCode "${weatherCode}" is not from 100 to 499`);
  }
  return parts;
}
