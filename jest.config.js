function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['app', 'src', 'test/native'],
    testMatch: ['<rootDir>/test/native/*.test.jsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro resolves these to their sources. Babel finds no worklets in the CommonJS builds.
      '^react-native-(draggable-flatlist|gesture-handler)$': 'react-native-$1/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/mockNativeModules.js'],
    clearMocks: true,
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
