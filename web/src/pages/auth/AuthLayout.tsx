import { Group, Stack, Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTitle } from '../../components/layout/DocumentTitle';
import { Logo } from '../../components/layout/Logo';
import classes from './AuthLayout.module.css';
import { RouteArtwork } from './RouteArtwork';

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  children,
}: AuthLayoutProps): JSX.Element {
  const { t } = useTranslation(['auth', 'web']);
  return (
    <main className={classes.page}>
      <DocumentTitle title={title} />
      <div className={classes.column}>
        <Group gap="sm">
          <Logo size={40} />
          <Text fw={700} size="xl">
            {t('productName')}
          </Text>
        </Group>
        <Stack gap="xl" className={classes.content}>
          <div>
            <Title order={1}>{title}</Title>
            <Text c="dimmed" size="md" mt="xs">
              {message}
            </Text>
          </div>
          {children}
        </Stack>
      </div>
      <div className={classes.artwork}>
        <RouteArtwork />
        <p className={classes.headline}>{t('web:signIn.headline')}</p>
      </div>
    </main>
  );
}
