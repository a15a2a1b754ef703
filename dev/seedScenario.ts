import type { Profile } from '@/domain/profile';
import { getJapanDate, MS_PER_HOUR } from '@/domain/time';
import { deleteAllData, openDatabase } from '@/services/storage/openDatabase';
import { writeProfile } from '@/services/storage/profileStorage';
import { writeSetting } from '@/services/storage/settingsStorage';
import {
  PRESETS_TABLE,
  SAVED_DAYS_TABLE,
  WEATHER_CACHE_ID,
  WEATHER_CACHE_TABLE,
} from '@/services/storage/tables';
import type { Transaction } from '@/services/storage/Transaction';
import { fetchWeather } from '@/services/weather';

import type { FakeServices } from './createFakeServices';
import { FakeWeatherClient } from './fakes/FakeWeatherClient';
import { createSampleHome, createSampleProfile, createSampleSavedDays, SAMPLE_PRESETS } from './sampleData';
import type { Scenario } from './scenario';

/**
 * Replaces the stored data with the scenario's, then turns its storage faults on.
 *
 * @param profile Overrides the scenario's sample profile.
 */
export async function seedScenario(
  services: FakeServices,
  scenario: Scenario,
  profile: Profile | undefined = scenario.profile && createSampleProfile(scenario.profile),
): Promise<void> {
  const now = services.clock.now();
  await deleteAllData(services);
  const database = await openDatabase(services);
  if (profile) await writeProfile(database, services.secureStorage, profile);

  await database.transact(async (transaction) => {
    if (scenario.theme) await writeSetting(transaction, 'theme', scenario.theme);
    if (scenario.furigana) await writeSetting(transaction, 'isFuriganaVisible', scenario.furigana === 'on');
    if (scenario.saved) await writeSavedItems(transaction, now);
    if (scenario.weatherCache) await writeStaleWeather(transaction, now);
  });
  await database.close();

  services.databaseFile.fault = scenario.database;
  services.secureStorage.fault = scenario.secureStorage;
}

async function writeSavedItems(transaction: Transaction, now: Date): Promise<void> {
  for (const day of createSampleSavedDays(getJapanDate(now)))
    await transaction.writeRow(SAVED_DAYS_TABLE, day.date, day);
  for (const preset of SAMPLE_PRESETS) await transaction.writeRow(PRESETS_TABLE, preset.id, preset);
}

async function writeStaleWeather(transaction: Transaction, now: Date): Promise<void> {
  const fetchedAt = new Date(now.getTime() - 3 * MS_PER_HOUR);
  const result = await fetchWeather({
    client: new FakeWeatherClient({ now: () => fetchedAt }),
    municipality: createSampleHome().municipality,
    previousCache: null,
    now: fetchedAt,
  });
  if (result.status === 'failure') throw new Error(`The fake forecast failed with ${result.failure.kind}`);
  await transaction.writeRow(WEATHER_CACHE_TABLE, WEATHER_CACHE_ID, result.cache);
}
