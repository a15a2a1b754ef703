import { array, number, object, type ObjectSchema, string } from 'yup';

import { isRealDate } from '../time';
import type { WeatherCache } from './types';

const instantSchema = string().required().datetime();
const codesSchema = array(string().required()).required();
const optionalNumberSchema = number().nullable().defined();

/** Validates a `WeatherCache` read back from storage. */
export const weatherCacheSchema: ObjectSchema<WeatherCache> = object({
  municipalityCode: string().required(),
  officeCode: string().required(),
  fetchedAt: instantSchema,
  reportedAt: instantSchema,
  areaCode: string().required(),
  areaName: string().required(),
  areaEnglishName: string().required(),
  resolvedArea: object({
    code: string().required(),
    englishName: string().required(),
    stationCodes: codesSchema,
    weekAreaCodes: codesSchema,
  })
    .nullable()
    .defined(),
  days: array(
    object({
      date: string().required().test('is-date', '${path} is not a real date', isRealDate),
      weatherCode: string()
        .required()
        .matches(/^[1-4]\d{2}$/),
      text: string().defined(),
      pop: optionalNumberSchema,
      rainSlots: array(object({ startHour: number().required(), pop: number().required() })).required(),
      min: optionalNumberSchema,
      max: optionalNumberSchema,
      stationName: string().nullable().defined(),
    }),
  ).required(),
})
  .required()
  .strict();
