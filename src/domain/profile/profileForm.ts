import { formatTypedDate, normalizeTypedText, parseTypedDate } from '../typedInput';
import { formatBirthTime, parseBirthTime } from './birthTime';
import { normalizeName, normalizeNameReading } from './name';
import { formatPostalCode, normalizePostalCode, parsePostalCode } from './postalCode';
import type { Home, Municipality, Person, Profile } from './types';

/** In the order in which the form shows them. */
export const PROFILE_FIELDS = [
  'postalCode',
  'birthDate',
  'birthTime',
  'familyName',
  'givenName',
  'familyNameKana',
  'givenNameKana',
] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

/** Each field as typed; an empty string means that it is not set. */
export type ProfileFormValues = Record<ProfileField, string>;

/** @param postalCode Seven digits. */
export type MunicipalityLookup = (postalCode: string) => Municipality | null;

export interface CreateProfileOptions {
  previousProfile: Profile;
  findMunicipality: MunicipalityLookup;
}

export function getProfileFormValues({ home, person }: Profile): ProfileFormValues {
  return {
    postalCode: home ? formatPostalCode(home.postalCode) : '',
    birthDate: person.birthDate ? formatTypedDate(person.birthDate) : '',
    birthTime: person.birthTime ? formatBirthTime(person.birthTime) : '',
    familyName: person.familyName ?? '',
    givenName: person.givenName ?? '',
    familyNameKana: person.familyNameKana ?? '',
    givenNameKana: person.givenNameKana ?? '',
  };
}

/** Empties `fields`. A birth time is invalid without its date, so it is emptied with the date. */
export function clearProfileFields(
  values: ProfileFormValues,
  fields: readonly ProfileField[],
): ProfileFormValues {
  const clearedValues = { ...values };
  for (const field of fields) clearedValues[field] = '';
  if (fields.includes('birthDate')) clearedValues.birthTime = '';
  return clearedValues;
}

/** The message omits the field's value, since no profile value may reach a log. */
function createFieldError(field: ProfileField): RangeError {
  return new RangeError(`values.${field} is invalid; validate values with createProfileSchema first`);
}

function parseOptionalField<Value>(
  values: ProfileFormValues,
  field: ProfileField,
  parseText: (text: string) => Value | null,
): Value | null {
  if (normalizeTypedText(values[field]) === '') return null;
  const value = parseText(values[field]);
  if (value === null) throw createFieldError(field);
  return value;
}

function createHome(text: string, { previousProfile, findMunicipality }: CreateProfileOptions): Home | null {
  if (normalizePostalCode(text) === '') return null;
  const postalCode = parsePostalCode(text);
  const municipality = postalCode && findMunicipality(postalCode);
  if (!postalCode || !municipality) throw createFieldError('postalCode');

  const previousHome = previousProfile.home;
  const exactPoint = previousHome?.postalCode === postalCode ? previousHome.exactPoint : null;
  return { postalCode, municipality, exactPoint };
}

function createPerson(values: ProfileFormValues): Person {
  return {
    birthDate: parseOptionalField(values, 'birthDate', parseTypedDate),
    birthTime: parseOptionalField(values, 'birthTime', parseBirthTime),
    familyName: normalizeName(values.familyName) || null,
    givenName: normalizeName(values.givenName) || null,
    familyNameKana: normalizeNameReading(values.familyNameKana) || null,
    givenNameKana: normalizeNameReading(values.givenNameKana) || null,
  };
}

/**
 * Converts values that passed `createProfileSchema`. The exact home point is kept only while the postal code
 * is unchanged.
 *
 * @throws RangeError if the postal code, date or time cannot be read, so that a saved value is never erased.
 */
export function createProfile(values: ProfileFormValues, options: CreateProfileOptions): Profile {
  return { home: createHome(values.postalCode, options), person: createPerson(values) };
}
