const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  // Tests run the code as the release does: through the React Compiler.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/(src|test|scripts)/**/*.test.(ts|tsx)'],
    transform: { [SOURCE_FILE_PATTERN]: [transformer, { ...babelOptions, caller }] },
    // These libraries' worklets must be compiled from their source, which is what Metro bundles.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

// Local dates differ from UTC dates here, so a test fails if the code confuses the two.
process.env.TZ = 'Asia/Kolkata';

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // The first whole-app test of a run also compiles React Native.
  testTimeout: 180_000,
};
