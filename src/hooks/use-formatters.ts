import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useLanguage } from './use-language';
import { ProfileContext } from './use-profile';

// Shared between components, so that a list's rows reuse the Intl formatters.
const formattersByKey = new Map<string, Formatters>();

/** Formats in the organisation's zone and unit; before sign-in, in UTC and km. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const language = useLanguage();
  const profile = useContext(ProfileContext);
  const timeZone = profile?.organisation.timeZone ?? 'UTC';
  const { distanceUnit } = profile?.settings ?? DEFAULT_SETTINGS;

  const key = [language, timeZone, distanceUnit].join();
  const formatters =
    formattersByKey.get(key) ??
    createFormatters({
      t: i18n.getFixedT(language, 'format'),
      language,
      timeZone,
      distanceUnit,
    });
  formattersByKey.set(key, formatters);
  return formatters;
}
