import { array, type InferType, object, type ObjectShape, string, tuple } from 'yup';

const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}[+-]\d{2}:\d{2}$/;

// JMA writes numbers as strings, and a missing value as "".
const WEATHER_CODE_PATTERN = /^([1-4]\d{2})?$/;
const PERCENT_PATTERN = /^(100|\d{0,2})$/;
const TEMPERATURE_PATTERN = /^(-?\d{1,2}(\.\d)?)?$/;

const instantSchema = string()
  .required()
  .matches(INSTANT_PATTERN)
  .test('is-instant', '${path} is not a real instant', (text) => !Number.isNaN(Date.parse(text)));

function createValuesSchema(pattern: RegExp) {
  return array(string().defined().matches(pattern)).required();
}

function createSeriesSchema<Shape extends ObjectShape>(valuesShape: Shape) {
  const area = object({ name: string().required(), code: string().required() }).required();
  return object({
    timeDefines: array(instantSchema).required().min(1),
    areas: array(object({ area, ...valuesShape }).required())
      .required()
      .min(1),
  }).required();
}

/** The fields of `forecast/{officeCode}.json` that the app reads. */
export const forecastSchema = tuple([
  object({
    reportDatetime: instantSchema,
    timeSeries: tuple([
      createSeriesSchema({
        weatherCodes: createValuesSchema(WEATHER_CODE_PATTERN),
        weathers: array(string().defined()).required(),
      }),
      createSeriesSchema({ pops: createValuesSchema(PERCENT_PATTERN) }),
      createSeriesSchema({ temps: createValuesSchema(TEMPERATURE_PATTERN) }),
    ]).required(),
  }).required(),
  object({
    timeSeries: tuple([
      createSeriesSchema({
        weatherCodes: createValuesSchema(WEATHER_CODE_PATTERN),
        pops: createValuesSchema(PERCENT_PATTERN),
      }),
      createSeriesSchema({
        tempsMin: createValuesSchema(TEMPERATURE_PATTERN),
        tempsMax: createValuesSchema(TEMPERATURE_PATTERN),
      }),
    ]).required(),
  }).required(),
])
  .required()
  .strict();

export type Forecast = InferType<typeof forecastSchema>;
export type ShortTermForecast = Forecast[0];
export type WeeklyForecast = Forecast[1];
