import type { Profile } from '@/domain/profile';
import { FakeSecureStorage } from '@dev/fakes/FakeSecureStorage';
import { createSampleHome, createSampleProfile } from '@dev/sampleData';
import { SqlJsDatabaseFile } from '@test/fakes/SqlJsDatabaseFile';

import { openDatabase } from './openDatabase';
import { readProfile, writeProfile } from './profileStorage';

const OLD_PROFILE = createSampleProfile('full');
const NEW_PROFILE: Profile = {
  home: createSampleHome('0600000'),
  person: { ...OLD_PROFILE.person, birthDate: '1950-07-01' },
};

async function createStorage() {
  const databaseFile = new SqlJsDatabaseFile();
  const secureStorage = new FakeSecureStorage();
  const database = await openDatabase({ databaseFile, secureStorage });
  await writeProfile(database, secureStorage, OLD_PROFILE);
  return {
    databaseFile,
    secureStorage,
    saveProfile: (profile: Profile) => writeProfile(database, secureStorage, profile),
    loadProfile: () => database.transact((transaction) => readProfile(transaction, secureStorage)),
  };
}

it('replaces both the home and the person', async () => {
  const { saveProfile, loadProfile } = await createStorage();

  await saveProfile(NEW_PROFILE);

  expect(await loadProfile()).toEqual(NEW_PROFILE);
});

it('keeps the birth date and the name out of the database', async () => {
  const { databaseFile } = await createStorage();

  expect(databaseFile.executeSql('SELECT json FROM profile').join()).not.toMatch(/1990|山田|はなこ/);
});

it('deletes the previous person from the secure store', async () => {
  const { saveProfile, secureStorage } = await createStorage();

  await saveProfile(NEW_PROFILE);

  expect(await secureStorage.get('personA')).toBeNull();
});

it('leaves the old profile whole when the secure store fails', async () => {
  const { saveProfile, loadProfile, secureStorage } = await createStorage();
  secureStorage.fault = 'unwritable';

  await expect(saveProfile(NEW_PROFILE)).rejects.toThrow();

  expect(await loadProfile()).toEqual(OLD_PROFILE);
});

it('leaves the old profile whole when the database fails midway', async () => {
  const { saveProfile, loadProfile, databaseFile } = await createStorage();
  databaseFile.executeSql(
    `CREATE TRIGGER fail BEFORE UPDATE ON profile WHEN NEW.id = 'home' BEGIN SELECT RAISE(FAIL, 'full'); END`,
  );

  await expect(saveProfile(NEW_PROFILE)).rejects.toThrow('full');

  expect(await loadProfile()).toEqual(OLD_PROFILE);
});

it('keeps the later of two overlapping saves', async () => {
  const { saveProfile, loadProfile } = await createStorage();

  await Promise.all([saveProfile(NEW_PROFILE), saveProfile(OLD_PROFILE)]);

  expect(await loadProfile()).toEqual(OLD_PROFILE);
});

it('keeps the person when the home row is malformed', async () => {
  const { loadProfile, databaseFile } = await createStorage();

  databaseFile.executeSql(`UPDATE profile SET json = '{"postalCode":7}' WHERE id = 'home'`);

  expect(await loadProfile()).toEqual({ home: null, person: OLD_PROFILE.person });
});
