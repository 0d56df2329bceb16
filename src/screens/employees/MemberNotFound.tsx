import UserX from 'lucide-react-native/icons/user-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';

export function MemberNotFound(): JSX.Element {
  const { t } = useTranslation(['people', 'errors']);
  return (
    <EmptyState
      icon={UserX}
      tone="neutral"
      title={t('detail.notFound')}
      message={t('errors:memberNotFound')}
    />
  );
}
