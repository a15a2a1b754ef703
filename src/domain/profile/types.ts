import type { Coordinates } from '../geo';
import type { IsoDate, TimeOfDay } from '../time';

/** A city, ward, town or village. Its coordinates are its centre. */
export interface Municipality extends Coordinates {
  /** The five-digit JIS X 0402 code; the first two digits are the prefecture. */
  code: string;
  /** 千代田区; a ward of a designated city includes the city: 札幌市中央区. */
  name: string;
  /** The reading of `name`, in hiragana. */
  kana: string;
  /** Chiyoda; Chuo, Sapporo. */
  englishName: string;
  prefectureName: string;
  prefectureEnglishName: string;
  /** The forecast office whose file holds this municipality: 014100 for Obihiro. */
  officeCode: string;
}

export interface Home {
  /** Seven digits. */
  postalCode: string;
  municipality: Municipality;
  /** Set by the user on the map, and reset when the postal code changes. */
  exactPoint: Coordinates | null;
}

/** The values that are kept in the secure store. */
export interface Person {
  birthDate: IsoDate | null;
  /** The clock time as recorded at birth. */
  birthTime: TimeOfDay | null;
  familyName: string | null;
  givenName: string | null;
  /** Hiragana. */
  familyNameKana: string | null;
  givenNameKana: string | null;
}

export interface Profile {
  home: Home | null;
  person: Person;
}
