import type { Coordinates } from '../geo';
import type { Home, Person, Profile } from './types';

export const EMPTY_PERSON: Person = {
  birthDate: null,
  birthTime: null,
  familyName: null,
  givenName: null,
  familyNameKana: null,
  givenNameKana: null,
};

export const EMPTY_PROFILE: Profile = { home: null, person: EMPTY_PERSON };

/** The exact home point, or the municipality's centre until the user sets one. */
export function getHomeCoordinates(home: Home): Coordinates {
  return home.exactPoint ?? home.municipality;
}
