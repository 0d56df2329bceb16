import { getLocales, getTimeZone } from 'react-native-localize';
import type { LocaleReader } from '../services/device/device';

export const localeReader: LocaleReader = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
};
