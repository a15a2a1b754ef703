import { normalizeTypedText } from '../typedInput';

export const POSTAL_CODE_LENGTH = 7;

export type PostalCodeError = 'postalCodeNotDigits' | 'postalCodeTooShort' | 'postalCodeTooLong';

export type PostalCodeResult =
  { isValid: true; postalCode: string } | { isValid: false; error: PostalCodeError };

/** Removes the postal mark, dashes and spaces, and makes digits half-width. Other characters remain. */
export function normalizePostalCode(text: string): string {
  return normalizeTypedText(text).replace(/[〒〠📮 -]/gu, '');
}

export function validatePostalCode(text: string): PostalCodeResult {
  const postalCode = normalizePostalCode(text);
  if (/\D/.test(postalCode)) return { isValid: false, error: 'postalCodeNotDigits' };
  if (postalCode.length < POSTAL_CODE_LENGTH) return { isValid: false, error: 'postalCodeTooShort' };
  if (postalCode.length > POSTAL_CODE_LENGTH) return { isValid: false, error: 'postalCodeTooLong' };
  return { isValid: true, postalCode };
}

/** The seven digits of `text`, or `null`. Does not check that the code is assigned. */
export function parsePostalCode(text: string): string | null {
  const result = validatePostalCode(text);
  return result.isValid ? result.postalCode : null;
}

/** 1000001 gives 100-0001. */
export function formatPostalCode(postalCode: string): string {
  return `${postalCode.slice(0, 3)}-${postalCode.slice(3)}`;
}
