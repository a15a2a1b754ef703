import { deviceSystem } from './deviceSystem';

const mockGetLocales = jest.fn();
jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

it.each([
  [['ja', 'en'], 'ja'],
  [['fr', 'ja', 'en'], 'ja'],
  [['fr', null], 'en'],
])('chooses from the preferred languages %j the language %s', (languageCodes, expected) => {
  mockGetLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(deviceSystem.getLanguage()).toBe(expected);
});
