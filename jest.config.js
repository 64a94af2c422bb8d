/** Packages that ship untranspiled code, matched by the start of their name. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
