import { Stack, Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import classes from './Settings.module.css';

interface SettingsSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  description,
  children,
}: SettingsSectionProps): JSX.Element {
  return (
    <section aria-label={title} className={classes.section}>
      <div>
        <Title order={2} size="h3">
          {title}
        </Title>
        <Text c="dimmed" mt={4}>
          {description}
        </Text>
      </div>
      <Stack gap="lg" className={classes.card}>
        {children}
      </Stack>
    </section>
  );
}
