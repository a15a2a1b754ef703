import { ValidationError } from 'yup';

import { AREA_TABLES } from '@test/fixtures/weather';

import { resolveArea } from '.';

it('resolves the area, stations and weekly areas of a municipality', () => {
  expect(resolveArea(AREA_TABLES, '01207')).toEqual({
    code: '014030',
    englishName: 'Tokachi Region',
    stationCodes: ['20432'],
    weekAreaCodes: ['014000', '014030'],
  });
});

it.each([
  ['14101', '140010'],
  ['14110', '140010'],
  ['14118', '140010'],
  ['14151', '140020'],
])('resolves ward %s through its own city to area %s', (wardCode, expectedAreaCode) => {
  expect(resolveArea(AREA_TABLES, wardCode)?.code).toBe(expectedAreaCode);
});

it('takes the first part of a split city', () => {
  expect(resolveArea(AREA_TABLES, '04101')?.code).toBe('040010');
});

it('returns null for an unlisted municipality', () => {
  expect(resolveArea(AREA_TABLES, '01208')).toBeNull();
});

it.each(['hierarchy', 'stations', 'weekAreas'])('rejects HTML in place of the %s table', (tableName) => {
  expect(() => resolveArea({ ...AREA_TABLES, [tableName]: '<html></html>' }, '13101')).toThrow(
    ValidationError,
  );
});
