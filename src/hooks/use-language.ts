import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/schemas/primitives';
import { chooseLanguage } from '../i18n/create-i18n';

/** The language in use, after the "system" preference is resolved. */
export function useLanguage(): Language {
  return chooseLanguage([useTranslation().i18n.language]);
}
