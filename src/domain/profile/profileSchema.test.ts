import { ValidationError } from 'yup';

import { findMunicipalityByPostalCode } from '@/services/municipalities';

import { MAX_NAME_LENGTH } from './name';
import type { ProfileFormValues } from './profileForm';
import { createProfileSchema } from './profileSchema';

const schema = createProfileSchema({ today: '2026-03-05', findMunicipality: findMunicipalityByPostalCode });

/** An omitted field is `undefined`, which is how Formik passes an empty one. */
function getErrors(values: Partial<ProfileFormValues>): Record<string, string> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

describe('createProfileSchema', () => {
  it('accepts an empty form', () => {
    expect(getErrors({})).toEqual({});
  });

  it('treats blank fields as empty', () => {
    expect(getErrors({ postalCode: '〒 ', birthDate: '　', birthTime: ' ', familyNameKana: ' ' })).toEqual(
      {},
    );
  });

  it.each<Partial<ProfileFormValues>>([
    { postalCode: '〒１００－０００１' },
    { birthDate: '2026/3/5' },
    { birthDate: '1900/1/1', birthTime: '0:00' },
    { familyName: '𠮷'.repeat(MAX_NAME_LENGTH) },
    { givenNameKana: 'ﾀﾞ'.repeat(MAX_NAME_LENGTH) },
  ])('accepts %j', (values) => {
    expect(getErrors(values)).toEqual({});
  });

  it.each([
    ['postalCode', '100000', 'postalCodeTooShort'],
    ['postalCode', '1000001-0000', 'postalCodeTooLong'],
    ['postalCode', '100-OOO1', 'postalCodeNotDigits'],
    ['postalCode', '0000000', 'postalCodeUnknown'],
    ['birthDate', '1990/5', 'birthDateUnrecognized'],
    ['birthDate', '1990/2/30', 'birthDateImpossible'],
    ['birthDate', 'H31.5.1', 'birthDateOutsideEra'],
    ['birthDate', '2026/3/6', 'birthDateInFuture'],
    ['birthDate', '1899/12/31', 'birthDateTooEarly'],
    ['birthTime', '25:00', 'birthTimeInvalid'],
    ['birthTime', '8:05', 'birthTimeWithoutDate'],
    ['familyName', '田'.repeat(MAX_NAME_LENGTH + 1), 'nameTooLong'],
    ['givenName', '田'.repeat(MAX_NAME_LENGTH + 1), 'nameTooLong'],
    ['familyNameKana', '山田', 'readingNotKana'],
    ['givenNameKana', 'Taro', 'readingNotKana'],
    ['givenNameKana', 'た'.repeat(MAX_NAME_LENGTH + 1), 'readingTooLong'],
  ])('rejects %s %j with %s', (field, text, expectedError) => {
    expect(getErrors({ [field]: text })).toEqual({ [field]: expectedError });
  });
});
