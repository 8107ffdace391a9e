function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  // Jest accepts watchPlugins only at the top level.
  const { watchPlugins: _watchPlugins, ...projectPreset } = preset;

  return {
    ...projectPreset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify/flash-list|gifted-charts-core|@web3icons))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: [
      '<rootDir>/test/setup/scheduler.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/nativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts', '<rootDir>/test/setup/lifecycle.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 180_000,
};
