import { FakeSecureStorage } from '@dev/fakes/FakeSecureStorage';
import { DATABASE_FIXTURES, restoreDatabaseFixture } from '@test/databaseFixtures';
import { SqlJsDatabaseFile } from '@test/fakes/SqlJsDatabaseFile';

import { fortuneReadingSchema } from '../fortune';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { readProfile } from './profileStorage';
import { readSettings } from './settingsStorage';
import { PRESETS_TABLE, SAVED_DAYS_TABLE, WEATHER_CACHE_TABLE } from './tables';

it('has a fixture for each schema version', () => {
  expect(DATABASE_FIXTURES.map(({ version }) => version)).toEqual(MIGRATIONS.map((_, index) => index + 1));
});

it.each(DATABASE_FIXTURES)('opens the fixture of version $version whole', async (fixture) => {
  const services = { databaseFile: new SqlJsDatabaseFile(), secureStorage: new FakeSecureStorage() };
  await restoreDatabaseFixture(fixture, services);

  const database = await openDatabase(services);
  const contents = await database.transact(async (transaction) => ({
    settings: await readSettings(transaction),
    profile: await readProfile(transaction, services.secureStorage),
    weatherCaches: await transaction.readRows(WEATHER_CACHE_TABLE),
    presets: await transaction.readRows(PRESETS_TABLE),
    readings: await transaction.readRows({ name: 'fortune_readings', schema: fortuneReadingSchema }),
    savedDays: await transaction.readRows(SAVED_DAYS_TABLE),
  }));

  const { tables, secureValues } = fixture;
  expect(contents).toEqual({
    settings: tables.settings,
    profile: { home: tables.profile.home, person: secureValues.personB },
    weatherCaches: Object.values(tables.weather_cache),
    presets: Object.values(tables.direction_presets),
    readings: Object.values(tables.fortune_readings),
    savedDays: Object.values(tables.saved_days),
  });
});
