const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@formatjs',
  'firebase',
  '@firebase/(functions|util)',
  'd3-',
  'internmap',
  'superjson',
  'copy-anything',
  'is-what',
  'its-fine',
];

function createProject(platform) {
  const babelOptions = {
    // Reanimated is mocked, and compiling its worklets would double the run time.
    presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
    // Metro implements `import()` itself, so the preset leaves it in place.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/@formatjs/.*/(locale-data|add-all-tz)',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/tests/native/support/hermes.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000, maxWorkers: 2 };
