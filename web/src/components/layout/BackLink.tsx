import { ActionIcon } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function BackLink({ path }: { path: string }): JSX.Element {
  const { t } = useTranslation();
  return (
    <ActionIcon
      component={Link}
      to={path}
      variant="default"
      aria-label={t('back')}
    >
      <ArrowLeft size={18} />
    </ActionIcon>
  );
}
