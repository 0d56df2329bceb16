import { createInstance, type i18n } from 'i18next';
import { LIMITS } from '../../domain/limits';
import { LANGUAGES, type Language } from '../../domain/schemas/primitives';
import { english } from './locales/english';
import { spanish } from './locales/spanish';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: english, es: spanish },
    defaultNS: 'common',
    initAsync: false,
    interpolation: {
      // React escapes what it renders, and notifications are plain text.
      escapeValue: false,
      defaultVariables: { limits: LIMITS },
    },
  });
  return instance;
}

/** The first supported language among BCP 47 `languageTags`, or else English. */
export function chooseLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}
