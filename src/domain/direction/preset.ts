import { array, mixed, number, object, string, type ObjectSchema } from 'yup';

import { DIRECTION_SYSTEMS, getSectors, type DirectionSystem } from './directionSystem';
import { originSchema, type Origin } from './origin';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from './sector';

/** What the Direction Map shows. A sector's colour is derived when it is drawn, so it follows the theme. */
export interface DirectionOverlay {
  origin: Origin;
  system: DirectionSystem;
  /** Indexes into `getSectors(system)`. */
  directionIndexes: number[];
  radiusKm: number;
}

export interface DirectionPreset extends DirectionOverlay {
  id: string;
  name: string;
}

/** In code points, so 𠮷 counts as one. */
export const MAX_PRESET_NAME_LENGTH = 30;

export const PRESET_NAME_ERRORS = ['presetNameRequired', 'presetNameTooLong'] as const;

export type PresetNameError = (typeof PRESET_NAME_ERRORS)[number];

/** Trims the name. Its messages are `PresetNameError` ids. */
export const presetNameSchema = string()
  .trim()
  .required('presetNameRequired' satisfies PresetNameError)
  .test(
    'maxLength',
    'presetNameTooLong' satisfies PresetNameError,
    (name = '') => Array.from(name).length <= MAX_PRESET_NAME_LENGTH,
  );

const directionIndexesSchema = array(number().required().integer().min(0))
  .required()
  .min(1)
  .test(
    'unique',
    'directionIndexes repeats an index',
    (indexes = []) => new Set(indexes).size === indexes.length,
  )
  .test('inSystem', 'directionIndexes exceeds the sectors of system', (indexes = [], { parent }) => {
    const system = DIRECTION_SYSTEMS.find((candidate) => candidate === parent.system);
    return system === undefined || indexes.every((index) => index < getSectors(system).length);
  });

export const directionPresetSchema: ObjectSchema<DirectionPreset> = object({
  id: string().required(),
  name: presetNameSchema,
  origin: originSchema,
  system: mixed<DirectionSystem>().required().oneOf(DIRECTION_SYSTEMS),
  directionIndexes: directionIndexesSchema,
  radiusKm: number().required().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
});
