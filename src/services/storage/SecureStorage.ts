/** A save writes the unused slot and then switches to it in the database, which makes it atomic. */
export const PERSON_SLOTS = ['personA', 'personB'] as const;

export type PersonSlot = (typeof PERSON_SLOTS)[number];
export type SecureKey = 'databaseKey' | PersonSlot;

export interface SecureStorage {
  /** Resolves to `null` if the value is absent, and rejects if it cannot be read just now. */
  get(key: SecureKey): Promise<string | null>;
  set(key: SecureKey, value: string): Promise<void>;
  delete(key: SecureKey): Promise<void>;
}
