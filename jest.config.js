const EMULATOR_TEST_TIMEOUT_MS = 120_000;

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/functions/lib', '<rootDir>/.cache'],
  transform: {
    '\\.(ts|js|mjs)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!csv-parse/dist/esm/)'],
};

const esModulePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@gorhom',
  '@notifee',
  'immer',
  'react-redux',
  'react-error-boundary',
  'lucide-react-native',
];

module.exports = {
  testTimeout: EMULATOR_TEST_TIMEOUT_MS,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '\\.emulator\\.test\\.ts$',
        '<rootDir>/e2e/',
        '<rootDir>/src/native/',
      ],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!(${esModulePackages.join('|')})/)`,
      ],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
    },
  ],
};
