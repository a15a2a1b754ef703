import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { NativeMapView } from '@/components/map/NativeMapView';
import { HouseAdSlot } from '@/components/today/HouseAdSlot';
import { DeviceCalendarAccess } from '@/services/calendar/DeviceCalendarAccess';
import { deviceClock } from '@/services/clock';
import { createAppleFortuneWriter } from '@/services/fortune/appleFortuneWriter';
import { deviceNetworkStatus } from '@/services/network/deviceNetworkStatus';
import { createBundledPlaceSource } from '@/services/places';
import type { Services } from '@/services/Services';
import { deviceDatabaseFile } from '@/services/storage/deviceDatabaseFile';
import { deviceSecureStorage } from '@/services/storage/deviceSecureStorage';
import { deviceSystem } from '@/services/system/deviceSystem';
import { JmaWeatherClient } from '@/services/weather';

export function createDeviceServices(): Services {
  const isMapAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    clock: deviceClock,
    databaseFile: deviceDatabaseFile,
    secureStorage: deviceSecureStorage,
    networkStatus: deviceNetworkStatus,
    system: deviceSystem,
    weatherClient: new JmaWeatherClient(),
    calendarAccess: new DeviceCalendarAccess(),
    placeSource: createBundledPlaceSource(),
    fortuneWriter: createAppleFortuneWriter(),
    MapView: isMapAvailable ? NativeMapView : null,
    AdSlot: HouseAdSlot,
  };
}
