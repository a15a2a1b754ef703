export { parseBirthTime } from './birthTime';
export { MAX_NAME_LENGTH, normalizeName } from './name';
export { formatPostalCode, normalizePostalCode, parsePostalCode, POSTAL_CODE_LENGTH } from './postalCode';
export * from './profile';
export * from './profileForm';
export * from './profileSchema';
export * from './types';
