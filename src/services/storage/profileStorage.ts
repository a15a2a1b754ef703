import { number, object, string, type Schema } from 'yup';

import { EMPTY_PERSON, type Home, type Person, type Profile } from '@/domain/profile';
import { isSupportedDate } from '@/domain/time';

import type { Database } from './Database';
import { PERSON_SLOTS, type PersonSlot, type SecureStorage } from './SecureStorage';
import type { Table, Transaction } from './Transaction';

const coordinatesSchema = object({
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
});

const homeSchema: Schema<Home | null> = object({
  postalCode: string()
    .matches(/^\d{7}$/)
    .required(),
  municipality: coordinatesSchema
    .shape({
      code: string().required(),
      name: string().required(),
      kana: string().required(),
      englishName: string().required(),
      prefectureName: string().required(),
      prefectureEnglishName: string().required(),
      officeCode: string()
        .matches(/^\d{6}$/)
        .required(),
    })
    .required(),
  exactPoint: coordinatesSchema.nullable().defined(),
})
  .nullable()
  .defined();

const optionalTextSchema = string().nullable().defined();

const personSchema: Schema<Person> = object({
  birthDate: optionalTextSchema.test((date) => date === null || isSupportedDate(date)),
  birthTime: object({
    hour: number().integer().min(0).max(23).required(),
    minute: number().integer().min(0).max(59).required(),
  })
    .nullable()
    .defined(),
  familyName: optionalTextSchema,
  givenName: optionalTextSchema,
  familyNameKana: optionalTextSchema,
  givenNameKana: optionalTextSchema,
}).required();

const HOME_TABLE: Table<Home | null> = { name: 'profile', schema: homeSchema };
const PERSON_SLOT_TABLE: Table<PersonSlot> = {
  name: 'profile',
  schema: string().oneOf(PERSON_SLOTS).required(),
};

/** Resolves to `null` until Onboarding has saved a profile. */
export async function readProfile(
  transaction: Transaction,
  secureStorage: SecureStorage,
): Promise<Profile | null> {
  const home = await transaction.readRow(HOME_TABLE, 'home');
  const slot = await transaction.readRow(PERSON_SLOT_TABLE, 'personSlot');
  if (home === undefined && slot === undefined) return null;

  const personJson = slot === undefined ? null : await secureStorage.get(slot);
  const person = personJson === null ? undefined : transaction.parseValue(personSchema, personJson);
  return { home: home ?? null, person: person ?? EMPTY_PERSON };
}

export function writeHome(transaction: Transaction, home: Home | null): Promise<void> {
  return transaction.writeRow(HOME_TABLE, 'home', home);
}

/** Either store can fail at any step; the previous profile stays whole until the commit. */
export async function writeProfile(
  database: Database,
  secureStorage: SecureStorage,
  { home, person }: Profile,
): Promise<void> {
  await database.transact(async (transaction) => {
    const slot = await getUnusedSlot(transaction);
    await secureStorage.set(slot, JSON.stringify(person));
    await transaction.writeRow(PERSON_SLOT_TABLE, 'personSlot', slot);
    await writeHome(transaction, home);
    await transaction.deleteRows('fortune_readings');
  });

  // The save has succeeded whatever happens here: the next save overwrites the unused slot.
  await Promise.allSettled([
    database.transact(async (transaction) => secureStorage.delete(await getUnusedSlot(transaction))),
  ]);
}

async function getUnusedSlot(transaction: Transaction): Promise<PersonSlot> {
  return (await transaction.readRow(PERSON_SLOT_TABLE, 'personSlot')) === 'personA' ? 'personB' : 'personA';
}
