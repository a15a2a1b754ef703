import type { settings as ja } from '../ja/settings';

export const settings: typeof ja = {
  notSet: 'Not set',
  birth: 'Birth date and time',
  name: 'Name',
  display: 'Display',
  furigana: 'Furigana',
  furiganaDescription: 'Show readings above Japanese terms',
  language: 'Language',
  languages: {
    ja: '日本語',
    en: 'English',
    system: 'System',
  },
  theme: 'Theme',
  themes: {
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  maps: 'Maps',
  defaultSectorWidth: 'Default fan width',
  defaultRadius: 'Default radius',
  appAndData: 'App and data',
  clear: {
    title: 'Clear all data',
    question: 'Clear all data?',
    message:
      'This removes your profile, settings, saved days, direction presets, fortunes and weather from this phone. It cannot be undone.',
    confirm: 'Clear everything',
  },
};
