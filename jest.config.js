const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

module.exports = {
  testTimeout: 60_000,
  projects: [{ displayName: 'node', testMatch: ['**/*.test.ts'], moduleNameMapper }],
};
