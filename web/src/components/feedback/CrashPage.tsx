import { Button } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function CrashPage(): JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('crash.title')}
      message={t('crash.message')}
    >
      <Button onClick={() => window.location.reload()}>{t('retry')}</Button>
    </EmptyState>
  );
}
