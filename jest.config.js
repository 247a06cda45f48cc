// The phone code, under jest-expo's iOS and Android presets. Everything else is tested by Vitest.
const esModules = [
  '.*react-native.*',
  '@react-native',
  'expo.*',
  '@expo.*',
  '@legendapp',
  '@op-engineering',
  'standard-navigation',
  'kysely',
  'mobx.*',
  'fast-xml-builder',
  'modern-tar',
  'uqr',
];

module.exports = {
  maxWorkers: 2,
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, passWithNoTests, ...preset } = require(
      `jest-expo/${platform}/jest-preset`,
    );
    const [babelJest, options] = Object.values(preset.transform).find(Array.isArray);
    return {
      ...preset,
      testMatch: ['<rootDir>/{src,tests}/**/*.phone.test.{ts,tsx}'],
      modulePathIgnorePatterns: ['<rootDir>/dist'],
      transform: {
        '\\.ttf$': '<rootDir>/tests/phone/fontTransform.js',
        '\\.m?[jt]sx?$': [
          babelJest,
          { ...options, plugins: [require.resolve('./tests/phone/importAsRequire')] },
        ],
        ...preset.transform,
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${esModules.join('|')})/)`,
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
      ],
      moduleNameMapper: {
        ...preset.moduleNameMapper,
        // Jest would take the package's Node backend.
        '^@op-engineering/op-sqlite$':
          '<rootDir>/node_modules/@op-engineering/op-sqlite/src/index.ts',
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@tests/(.*)$': '<rootDir>/tests/$1',
      },
      setupFilesAfterEnv: ['<rootDir>/tests/phone/nativeModules.tsx'],
    };
  }),
};
