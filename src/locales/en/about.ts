import type { about as ja } from '../ja/about';

export const about: typeof ja = {
  title: 'About Hiyori',
  version: 'Version {{version}}',
  summary:
    'Hiyori computes the almanac on your phone from the positions of the Sun and Moon. All dates and times are Japan time. Lucky days are custom, and fortunes are not fact.',
  privacyTitle: 'What is and is not sent',
  privacy: {
    device: {
      title: 'Your details stay on this phone',
      text: 'Your postal code, birth date, name and notes are stored encrypted and never sent. Events are only displayed, and fortunes are written on the phone.',
    },
    weather: {
      title: 'Weather comes from JMA',
      text: 'The Japan Meteorological Agency receives only the code of your regional forecast office.',
    },
    map: {
      title: 'Maps come from Apple or Google',
      text: 'A map loads tiles for the area that you are viewing. “Open in maps” passes that place to your maps app.',
    },
    tracking: {
      title: 'No tracking',
      text: 'There is no account, location permission, analytics or ad network.',
    },
  },
  creditsTitle: 'Data credits and licences',
  credits: {
    weather: {
      title: 'Forecasts',
      text: 'Source: Japan Meteorological Agency website, processed by Hiyori',
    },
    postalCodes: {
      title: 'Postal codes',
      text: 'Japan Post’s postal code data',
    },
    municipalities: {
      title: 'Municipalities',
      text: 'Positions © OpenStreetMap contributors (ODbL); names from the Ministry of Internal Affairs and Communications',
    },
    places: {
      title: 'Places',
      text: 'A model-compiled list, checked and corrected against © OpenStreetMap contributors (ODbL) and Wikidata (CC0)',
    },
    strokes: {
      title: 'Stroke counts',
      text: 'KANJIDIC © EDRDG (CC BY-SA 3.0)',
    },
    sunAndMoon: {
      title: 'Sun and Moon',
      text: 'tyme4ts (MIT License)',
    },
    planets: {
      title: 'Planets and sunrise',
      text: 'Astronomy Engine (MIT License)',
    },
    fonts: {
      title: 'Typefaces',
      text: 'Noto Sans JP and Noto Serif JP (SIL Open Font License 1.1)',
    },
    icons: {
      title: 'Icons',
      text: 'Ionicons (MIT License)',
    },
  },
};
