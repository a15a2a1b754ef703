/**
 * Entry n takes the schema from version n to n + 1. A released entry never changes, and each version
 * has a fixture in `test/fixtures/database`.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE settings (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE profile (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE weather_cache (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE direction_presets (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE fortune_readings (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE saved_days (id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];
