export { parseBirthDate } from './birthDate';
export { formatBirthTime, parseBirthTime } from './birthTime';
export { MAX_NAME_LENGTH, normalizeName, normalizeNameReading } from './name';
export { formatPostalCode, normalizePostalCode, parsePostalCode } from './postalCode';
export * from './profile';
export * from './profileForm';
export * from './profileSchema';
export * from './types';
