const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules, so Babel must transform them too.
const ES_MODULE_PACKAGES = 'd3-.*|internmap';

const DEVICE_ADAPTER_DIRECTORY = '<rootDir>/src/services/device/';

const sharedOptions = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

/** Components, device adapters and whole-app tests run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `${DEVICE_ADAPTER_DIRECTORY}**/*.test.ts`],
    // The presets name snapshots per platform, and would report the Node project's as obsolete.
    modulePathIgnorePatterns: ['__snapshots__'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts', '<rootDir>/test/setup/platform.ts'],
  };
}

/** The pure layers run in plain Node, because jest-expo replaces `fetch`. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', DEVICE_ADAPTER_DIRECTORY],
  setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
