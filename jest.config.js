const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
]

function createProject(platform, testPatterns) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios'
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/${pattern}.test.{ts,tsx}`),
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.ts',
      // Metro bundles the source. In the CommonJS build, a worklet captures the whole react-native module.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
  }
}

module.exports = {
  // Only the entry and its device adapters differ by platform.
  projects: [createProject('ios', ['**/*']), createProject('android', ['index', 'services/device/*'])],
  // With a cold cache, a file's first render also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
}
