import { Button, Stack } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTitle } from '../layout/DocumentTitle';
import { EmptyState } from './EmptyState';

/** Replaces a page, beside the sidebar. */
export function CrashPage(): JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('crash.title')}
      titleOrder={1}
      message={t('crash.message')}
    >
      <DocumentTitle title={t('crash.title')} />
      <Button onClick={() => window.location.reload()}>{t('retry')}</Button>
    </EmptyState>
  );
}

/** Replaces the whole panel. */
export function PanelCrashPage(): JSX.Element {
  return (
    <Stack component="main" h="100dvh">
      <CrashPage />
    </Stack>
  );
}
