import type { DirectionPreset } from '@/domain/direction';
import { EMPTY_PERSON, EMPTY_PROFILE, type Home, type Profile } from '@/domain/profile';
import type { SavedDay } from '@/domain/savedDays';
import { addDays, type IsoDate } from '@/domain/time';
import { findMunicipalityByPostalCode } from '@/services/municipalities';

import type { Scenario } from './scenario';

export function createSampleHome(postalCode = '1000001'): Home {
  const municipality = findMunicipalityByPostalCode(postalCode);
  if (!municipality) throw new Error(`postalCode ${postalCode} is not in the postal table`);
  return { postalCode, municipality, exactPoint: null };
}

export function createSampleProfile(name: NonNullable<Scenario['profile']>): Profile {
  const home = createSampleHome();
  const profiles = {
    skipped: EMPTY_PROFILE,
    home: { home, person: EMPTY_PERSON },
    birthDate: { home, person: { ...EMPTY_PERSON, birthDate: '1990-05-17' } },
    full: {
      home,
      person: {
        birthDate: '1990-05-17',
        birthTime: { hour: 8, minute: 30 },
        familyName: '山田',
        givenName: '花子',
        familyNameKana: 'やまだ',
        givenNameKana: 'はなこ',
      },
    },
  };
  return profiles[name];
}

export function createSampleSavedDays(today: IsoDate): SavedDay[] {
  return [
    { date: addDays(today, -20), note: '' },
    { date: addDays(today, 12), note: '婚姻届を出す' },
    { date: addDays(today, 75), note: '新居へ引っ越し' },
  ];
}

export const SAMPLE_PRESETS: DirectionPreset[] = [
  {
    id: 'sample',
    name: '週末の温泉',
    origin: { kind: 'home' },
    system: 8,
    directionIndexes: [5, 7],
    radiusKm: 120,
  },
];
