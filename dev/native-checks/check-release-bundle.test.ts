import {
  assertSingleFirebaseApp,
  findUnshippedPaths,
} from './check-release-bundle';

test('app code and libraries may ship', () => {
  const paths = [
    'index.js',
    'App.tsx',
    'src/native/native-device.ts',
    'domain/errors.ts',
    'node_modules/library/dev/index.js',
  ];

  expect(findUnshippedPaths(paths)).toEqual([]);
});

test.each([
  'dev/stand-ins/stand-in-device.ts',
  'web/main.tsx',
  'functions/src/index.ts',
  'src/native/test-support/native-modules.ts',
])('%s must not ship', path => {
  expect(findUnshippedPaths([path])).toEqual([path]);
});

test('two builds of @firebase/app are refused', () => {
  const paths = [
    'node_modules/@firebase/app/dist/index.cjs.js',
    'node_modules/@firebase/app/dist/esm/index.esm.js',
  ];

  expect(() => assertSingleFirebaseApp(paths)).toThrow('found 2');
});
