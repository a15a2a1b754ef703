import { directionPresetSchema, presetNameSchema, type DirectionPreset } from './preset';

const PRESET: DirectionPreset = {
  id: 'preset-1',
  name: '春の旅行',
  origin: { kind: 'home' },
  system: 24,
  directionIndexes: [0, 23],
  radiusKm: 50,
};

describe('presetNameSchema', () => {
  it('trims half-width and full-width spaces', () => {
    expect(presetNameSchema.validateSync('\u3000春の旅行 ')).toBe('春の旅行');
  });

  it('rejects a blank name', () => {
    expect(() => presetNameSchema.validateSync('\u3000')).toThrow('presetNameRequired');
  });

  it('accepts 30 characters outside the Basic Multilingual Plane', () => {
    expect(presetNameSchema.isValidSync('𠮷'.repeat(30))).toBe(true);
  });

  it('rejects 31 characters', () => {
    expect(() => presetNameSchema.validateSync('あ'.repeat(31))).toThrow('presetNameTooLong');
  });
});

describe('directionPresetSchema', () => {
  it.each([PRESET, { ...PRESET, system: 'nineStar', directionIndexes: [7] }])('accepts %j', (preset) => {
    expect(directionPresetSchema.validateSync(preset)).toEqual(preset);
  });

  it.each([
    { system: 16 },
    { system: 12 },
    { directionIndexes: [] },
    { directionIndexes: [3, 3] },
    { directionIndexes: [-1] },
    { directionIndexes: null },
    { radiusKm: 301 },
    { radiusKm: 4 },
    { origin: { kind: 'point' } },
    { name: undefined },
  ])('rejects a preset with %j', (overrides) => {
    expect(directionPresetSchema.isValidSync({ ...PRESET, ...overrides })).toBe(false);
  });
});
