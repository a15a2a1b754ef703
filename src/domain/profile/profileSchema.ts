import { object, string, type ObjectSchema } from 'yup';

import type { IsoDate } from '../time';
import { normalizeTypedText, validateTypedDate, type TypedDateError } from '../typedInput';
import { parseBirthTime } from './birthTime';
import { isKanaReading, isNameTooLong, normalizeName, normalizeNameReading } from './name';
import { normalizePostalCode, validatePostalCode } from './postalCode';
import type { MunicipalityLookup, ProfileFormValues } from './profileForm';

const MIN_BIRTH_DATE: IsoDate = '1900-01-01';

/** The schema's messages. The locales hold a sentence for each. */
export const PROFILE_FORM_ERRORS = [
  'postalCodeNotDigits',
  'postalCodeTooShort',
  'postalCodeTooLong',
  'postalCodeUnknown',
  'birthDateUnrecognized',
  'birthDateImpossible',
  'birthDateOutsideEra',
  'birthDateInFuture',
  'birthDateTooEarly',
  'birthTimeInvalid',
  'birthTimeWithoutDate',
  'nameTooLong',
  'readingNotKana',
  'readingTooLong',
] as const;

export type ProfileFormError = (typeof PROFILE_FORM_ERRORS)[number];

const BIRTH_DATE_ERRORS: Record<TypedDateError, ProfileFormError> = {
  unrecognized: 'birthDateUnrecognized',
  impossible: 'birthDateImpossible',
  outsideEra: 'birthDateOutsideEra',
};

export interface ProfileSchemaOptions {
  today: IsoDate;
  findMunicipality: MunicipalityLookup;
}

function getPostalCodeError(text: string, findMunicipality: MunicipalityLookup): ProfileFormError | null {
  if (normalizePostalCode(text) === '') return null;
  const result = validatePostalCode(text);
  if (!result.isValid) return result.error;
  return findMunicipality(result.postalCode) ? null : 'postalCodeUnknown';
}

function getBirthDateError(text: string, today: IsoDate): ProfileFormError | null {
  if (normalizeTypedText(text) === '') return null;
  const result = validateTypedDate(text);
  if (!result.isValid) return BIRTH_DATE_ERRORS[result.error];
  if (result.date > today) return 'birthDateInFuture';
  return result.date < MIN_BIRTH_DATE ? 'birthDateTooEarly' : null;
}

function getBirthTimeError(text: string, birthDateText: string): ProfileFormError | null {
  if (normalizeTypedText(text) === '') return null;
  if (!parseBirthTime(text)) return 'birthTimeInvalid';
  return normalizeTypedText(birthDateText) === '' ? 'birthTimeWithoutDate' : null;
}

function getNameError(text: string): ProfileFormError | null {
  return isNameTooLong(normalizeName(text)) ? 'nameTooLong' : null;
}

function getReadingError(text: string): ProfileFormError | null {
  const reading = normalizeNameReading(text);
  if (!isKanaReading(reading)) return 'readingNotKana';
  return isNameTooLong(reading) ? 'readingTooLong' : null;
}

/** Formik replaces an empty string with `undefined` before validation; `ensure` restores it. */
function createFieldSchema(getError: (text: string, values: ProfileFormValues) => ProfileFormError | null) {
  return string()
    .ensure()
    .test((text, context) => {
      const error = getError(text, context.parent);
      return error === null || context.createError({ message: error });
    });
}

/** The rules of the profile form. Every field is optional, and every message is a `ProfileFormError`. */
export function createProfileSchema({
  today,
  findMunicipality,
}: ProfileSchemaOptions): ObjectSchema<ProfileFormValues> {
  return object({
    postalCode: createFieldSchema((text) => getPostalCodeError(text, findMunicipality)),
    birthDate: createFieldSchema((text) => getBirthDateError(text, today)),
    birthTime: createFieldSchema((text, values) => getBirthTimeError(text, values.birthDate)),
    familyName: createFieldSchema(getNameError),
    givenName: createFieldSchema(getNameError),
    familyNameKana: createFieldSchema(getReadingError),
    givenNameKana: createFieldSchema(getReadingError),
  });
}
