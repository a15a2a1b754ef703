import { findMunicipalityByPostalCode } from '@/services/municipalities';

import { EMPTY_PROFILE } from './profile';
import {
  clearProfileFields,
  createProfile,
  getProfileFormValues,
  type ProfileFormValues,
} from './profileForm';
import type { Profile } from './types';

const TYPED_VALUES: ProfileFormValues = {
  postalCode: '〒100ー0001',
  birthDate: 'H2.5.17',
  birthTime: '午後3時半',
  familyName: ' 髙橋 ',
  givenName: '花子',
  familyNameKana: 'ﾀｶﾊｼ',
  givenNameKana: 'ハナコ',
};
const EXACT_POINT = { lat: 35.6852, lon: 139.7528 };

function submitForm(changes: Partial<ProfileFormValues>, previousProfile = EMPTY_PROFILE): Profile {
  return createProfile(
    { ...TYPED_VALUES, ...changes },
    { previousProfile, findMunicipality: findMunicipalityByPostalCode },
  );
}

function createProfileWithExactPoint(): Profile {
  const { home, person } = submitForm({});
  return { home: home && { ...home, exactPoint: EXACT_POINT }, person };
}

describe('createProfile', () => {
  it('normalises the person', () => {
    expect(submitForm({}).person).toEqual({
      birthDate: '1990-05-17',
      birthTime: { hour: 15, minute: 30 },
      familyName: '髙橋',
      givenName: '花子',
      familyNameKana: 'たかはし',
      givenNameKana: 'はなこ',
    });
  });

  it('resolves the home', () => {
    expect(submitForm({}).home).toMatchObject({
      postalCode: '1000001',
      municipality: { name: '千代田区' },
      exactPoint: null,
    });
  });

  it('makes an empty profile of an empty form', () => {
    expect(submitForm(getProfileFormValues(EMPTY_PROFILE), createProfileWithExactPoint())).toEqual(
      EMPTY_PROFILE,
    );
  });

  it('keeps the exact point when the same postal code is typed another way', () => {
    expect(submitForm({ postalCode: '1000001' }, createProfileWithExactPoint()).home?.exactPoint).toEqual(
      EXACT_POINT,
    );
  });

  it('resets the exact point when the postal code changes within the municipality', () => {
    expect(submitForm({ postalCode: '1000005' }, createProfileWithExactPoint()).home?.exactPoint).toBeNull();
  });

  it.each([
    ['postalCode', '0000000'],
    ['birthDate', '1990/2/30'],
    ['birthTime', '25:00'],
  ])('throws for an invalid %s, without its value in the message', (field, text) => {
    expect(() => submitForm({ [field]: text })).toThrow(
      new RangeError(`values.${field} is invalid; validate values with createProfileSchema first`),
    );
  });
});

describe('getProfileFormValues', () => {
  it('gives values that save as the same profile', () => {
    const profile = createProfileWithExactPoint();
    expect(submitForm(getProfileFormValues(profile), profile)).toEqual(profile);
  });
});

describe('clearProfileFields', () => {
  it('keeps the other fields', () => {
    expect(clearProfileFields(TYPED_VALUES, ['givenName'])).toEqual({ ...TYPED_VALUES, givenName: '' });
  });

  it('clears the birth time with the birth date', () => {
    expect(clearProfileFields(TYPED_VALUES, ['birthDate'])).toMatchObject({ birthDate: '', birthTime: '' });
  });
});
