import { chooseLanguage, createI18n } from './create-i18n';

test('the first supported language of the phone is chosen', () => {
  expect(chooseLanguage(['fr-FR', 'es-MX', 'en-GB'])).toBe('es');
});

test('English is chosen when no language is supported', () => {
  expect(chooseLanguage(['fr-FR'])).toBe('en');
});

test.each([
  ['en', 'home:banners.queueFull.message', '100,000'],
  ['es', 'home:banners.queueFull.message', '100.000'],
  ['en', 'attendance:flags.pointLimit', '10,000'],
  ['es', 'attendance:flags.pointLimit', '10.000'],
])('in %s, %s names its limit of %s', (language, key, expectedLimit) => {
  expect(createI18n(language).t(key)).toContain(expectedLimit);
});
