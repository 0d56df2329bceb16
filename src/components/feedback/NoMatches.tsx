import SearchX from 'lucide-react-native/icons/search-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The result of a search that found nothing. */
export function NoMatches(): JSX.Element {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    />
  );
}
