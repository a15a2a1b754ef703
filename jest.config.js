const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['immer', 'react-redux', '@shopify/flash-list', 'react-error-boundary'];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.ts'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  // The first render of the app in a worker transforms every module.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...sharedConfig, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
