import { FakeSecureStorage } from '@dev/fakes/FakeSecureStorage';
import { createSampleProfile } from '@dev/sampleData';
import { SqlJsDatabaseFile } from '@test/fakes/SqlJsDatabaseFile';

import { deleteAllData, NewerSchemaError, openDatabase, type StorageServices } from './openDatabase';
import { readProfile, writeProfile } from './profileStorage';

const PROFILE = createSampleProfile('full');

async function createStorageWithProfile() {
  const services = { databaseFile: new SqlJsDatabaseFile(), secureStorage: new FakeSecureStorage() };
  const database = await openDatabase(services);
  await writeProfile(database, services.secureStorage, PROFILE);
  await database.close();
  return services;
}

async function openAndReadProfile(services: StorageServices) {
  const database = await openDatabase(services);
  const profile = await database.transact((transaction) => readProfile(transaction, services.secureStorage));
  await database.close();
  return profile;
}

it('opens the same data with the stored key', async () => {
  expect(await openAndReadProfile(await createStorageWithProfile())).toEqual(PROFILE);
});

it('starts empty when the key is absent, as on a restored phone', async () => {
  const { databaseFile } = await createStorageWithProfile();

  expect(await openAndReadProfile({ databaseFile, secureStorage: new FakeSecureStorage() })).toBeNull();
});

it('deletes nothing when the key cannot be read', async () => {
  const services = await createStorageWithProfile();
  services.secureStorage.fault = 'unreadable';
  await expect(openDatabase(services)).rejects.toThrow('unreadable');

  services.secureStorage.fault = undefined;

  expect(await openAndReadProfile(services)).toEqual(PROFILE);
});

it('deletes the profile that the keychain kept over an uninstall', async () => {
  const { secureStorage } = await createStorageWithProfile();

  await openDatabase({ databaseFile: new SqlJsDatabaseFile(), secureStorage });

  expect(await secureStorage.get('personA')).toBeNull();
});

it('leaves a database of a newer version as it is', async () => {
  const services = await createStorageWithProfile();
  services.databaseFile.executeSql('PRAGMA user_version = 999');

  await expect(openDatabase(services)).rejects.toThrow(NewerSchemaError);

  expect(services.databaseFile.executeSql('PRAGMA user_version')).toEqual([[999]]);
});

it('rejects a transaction after the database is closed', async () => {
  const database = await openDatabase(await createStorageWithProfile());
  await database.close();

  await expect(database.transact(async () => {})).rejects.toThrow('The database is closed');
});

describe('deleteAllData', () => {
  it('deletes the secure values', async () => {
    const services = await createStorageWithProfile();

    await deleteAllData(services);

    expect(await services.secureStorage.get('personA')).toBeNull();
  });

  it('leads to a new database under a new key', async () => {
    const services = await createStorageWithProfile();
    const previousKey = await services.secureStorage.get('databaseKey');

    await deleteAllData(services);

    expect(await openAndReadProfile(services)).toBeNull();
    expect(await services.secureStorage.get('databaseKey')).not.toBe(previousKey);
  });
});
