import type { AdSlot } from './ad/AdSlot';
import type { CalendarAccess } from './calendar/CalendarAccess';
import type { Clock } from './clock';
import type { FortuneWriter } from './fortune/FortuneWriter';
import type { MapView } from './map/MapView';
import type { NetworkStatus } from './network/NetworkStatus';
import type { PlaceSource } from './places';
import type { StorageServices } from './storage/openDatabase';
import type { System } from './system/System';
import type { WeatherClient } from './weather';

/** Everything that the app needs from outside. An entry point hands in one implementation of each. */
export interface Services extends StorageServices {
  clock: Clock;
  networkStatus: NetworkStatus;
  system: System;
  weatherClient: WeatherClient;
  calendarAccess: CalendarAccess;
  placeSource: PlaceSource;
  fortuneWriter: FortuneWriter;
  /** `null` in an Android build without a Google Maps key, where the native map would crash. */
  MapView: MapView | null;
  AdSlot: AdSlot;
}
