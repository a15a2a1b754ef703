import { boolean, number, string, type Schema } from 'yup';

import { SECTOR_WIDTHS_DEG } from '@/constants';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/domain/direction';
import { LANGUAGE_SETTINGS, THEME_SETTINGS, type Settings } from '@/types/settings';

import type { Table, Transaction } from './Transaction';

export const INITIAL_SETTINGS: Settings = {
  isFuriganaVisible: true,
  defaultSectorWidthDeg: 30,
  defaultRadiusKm: DEFAULT_RADIUS_KM,
  language: 'system',
  theme: 'dark',
  hasOfferedHomePoint: false,
};

const SETTING_SCHEMAS: { [Key in keyof Settings]: Schema<Settings[Key]> } = {
  isFuriganaVisible: boolean().required(),
  defaultSectorWidthDeg: number<Settings['defaultSectorWidthDeg']>().oneOf(SECTOR_WIDTHS_DEG).required(),
  defaultRadiusKm: number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM).required(),
  language: string().oneOf(LANGUAGE_SETTINGS).required(),
  theme: string().oneOf(THEME_SETTINGS).required(),
  hasOfferedHomePoint: boolean().required(),
};

function getSettingTable<Key extends keyof Settings>(key: Key): Table<Settings[Key]> {
  return { name: 'settings', schema: SETTING_SCHEMAS[key] };
}

export async function readSettings(transaction: Transaction): Promise<Settings> {
  const readSetting = async <Key extends keyof Settings>(key: Key): Promise<Settings[Key]> =>
    (await transaction.readRow(getSettingTable(key), key)) ?? INITIAL_SETTINGS[key];

  return {
    isFuriganaVisible: await readSetting('isFuriganaVisible'),
    defaultSectorWidthDeg: await readSetting('defaultSectorWidthDeg'),
    defaultRadiusKm: await readSetting('defaultRadiusKm'),
    language: await readSetting('language'),
    theme: await readSetting('theme'),
    hasOfferedHomePoint: await readSetting('hasOfferedHomePoint'),
  };
}

export function writeSetting<Key extends keyof Settings>(
  transaction: Transaction,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return transaction.writeRow(getSettingTable(key), key, value);
}
