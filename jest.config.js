const transform = {
  '\\.m?[jt]sx?$': [
    'babel-jest',
    {
      configFile: require.resolve('./apps/tablet/babel.config.js'),
      plugins: [require.resolve('@babel/plugin-transform-export-namespace-from')],
    },
  ],
};

/** Dependencies that ship as ES modules or with JSX, which Jest has to compile. */
const uncompiled = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@dr.pogodin',
  '@exodus',
  '@noble',
  'entities',
  'fault',
  'lowlight',
  'parse5',
  'shlex',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!(${uncompiled.join('|')})/)`];

/** Tests that import React Native, and so need its preset. */
const nativeTests = [
  '**/apps/tablet/**/*.test.ts?(x)',
  '**/packages/{billing,device,on-device-ai,python-runtime}/src/**/*.test.ts?(x)',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['<rootDir>/test/jest-setup.js'],
      testMatch: nativeTests,
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'node',
      testMatch: ['**/*.test.ts', ...nativeTests.map((pattern) => `!${pattern}`)],
      testPathIgnorePatterns: ['/node_modules/', '/test/native/'],
      transform,
      transformIgnorePatterns,
    },
  ],
};
