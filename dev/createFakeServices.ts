import { HouseAdSlot } from '@/components/today/HouseAdSlot';
import { getJapanInstant, isRealDate } from '@/domain/time';
import { createBundledPlaceSource, type PlaceSource } from '@/services/places';
import type { Services } from '@/services/Services';
import type { DatabaseFile } from '@/services/storage/DatabaseFile';

import { FakeAdSlot, FakeFailingAdSlot } from './fakes/FakeAdSlot';
import { FakeCalendarAccess } from './fakes/FakeCalendarAccess';
import { FakeClock } from './fakes/FakeClock';
import { FakeDatabaseFile } from './fakes/FakeDatabaseFile';
import { FakeFortuneWriter } from './fakes/FakeFortuneWriter';
import { FakeMapView } from './fakes/FakeMapView';
import { FakeNetworkStatus } from './fakes/FakeNetworkStatus';
import { FakeSecureStorage, type TextStorage } from './fakes/FakeSecureStorage';
import { FakeSystem } from './fakes/FakeSystem';
import { FakeWeatherClient } from './fakes/FakeWeatherClient';
import type { Scenario } from './scenario';

const AD_SLOTS = { placeholder: FakeAdSlot, house: HouseAdSlot, failure: FakeFailingAdSlot };

const FAULTY_PLACE_SOURCES = {
  failure: { query: () => Promise.reject(new Error('The place source is in mode "failure"')) },
  pending: { query: () => new Promise(() => {}) },
} satisfies Record<string, PlaceSource>;

export type FakeServices = ReturnType<typeof createFakeServices>;

function parseInstant(text: string): Date {
  return isRealDate(text) ? getJapanInstant(text, { hour: 7, minute: 0 }) : new Date(text);
}

export function createFakeServices(
  scenario: Scenario,
  databaseFile: DatabaseFile,
  textStorage?: TextStorage,
) {
  const clock = new FakeClock(scenario.now ? parseInstant(scenario.now) : new Date());
  const isOffline = scenario.network === 'offline';
  return {
    clock,
    databaseFile: new FakeDatabaseFile(databaseFile),
    secureStorage: new FakeSecureStorage(textStorage),
    networkStatus: new FakeNetworkStatus(!isOffline),
    system: new FakeSystem(scenario.language ?? 'ja', scenario.fontScale ?? 1, scenario.system === 'failure'),
    weatherClient: new FakeWeatherClient(clock, scenario.weather ?? (isOffline ? 'timeout' : 'success')),
    calendarAccess: new FakeCalendarAccess(clock, scenario.calendar),
    placeSource: scenario.places ? FAULTY_PLACE_SOURCES[scenario.places] : createBundledPlaceSource(),
    fortuneWriter: new FakeFortuneWriter(scenario.writer),
    MapView: scenario.map === 'unavailable' ? null : FakeMapView,
    AdSlot: AD_SLOTS[scenario.ad ?? 'placeholder'],
  } satisfies Services;
}
