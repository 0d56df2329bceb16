import { parsePanelConfig } from './panel-config';

const ENVIRONMENT = {
  VITE_FIREBASE_PROJECT_ID: 'acme',
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_FUNCTIONS_REGION: 'europe-west2',
};

test.each(Object.keys(ENVIRONMENT))(
  'an empty %s is named in the error',
  key => {
    expect(() => parsePanelConfig({ ...ENVIRONMENT, [key]: '' })).toThrow(
      `${key} is not set`,
    );
  },
);

test('there is no base map by default', () => {
  expect(parsePanelConfig(ENVIRONMENT).baseMap).toBeNull();
});

test('one style URL serves both themes', () => {
  const { baseMap } = parsePanelConfig({
    ...ENVIRONMENT,
    VITE_MAP_STYLE_URL: '/style.json',
  });

  expect(baseMap).toEqual({ light: '/style.json', dark: '/style.json' });
});
