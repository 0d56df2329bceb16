import { Button, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { SearchX, type LucideIcon } from 'lucide-react';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../../src/themes/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** 1 where it replaces the whole page. */
  titleOrder?: 1 | 2;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'accent',
  title,
  titleOrder = 2,
  message,
  children,
}: EmptyStateProps): JSX.Element {
  return (
    <Stack flex={1} align="center" justify="center" gap={6} p="xl" ta="center">
      <ThemeIcon variant="light" color={tone} size={64} radius={32} mb="sm">
        <Icon size={28} />
      </ThemeIcon>
      <Title order={titleOrder} size="h3">
        {title}
      </Title>
      {message && (
        <Text c="dimmed" maw={380} textWrap="balance">
          {message}
        </Text>
      )}
      {children && (
        <Group mt="md" gap="xs" justify="center">
          {children}
        </Group>
      )}
    </Stack>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): JSX.Element {
  const { t } = useTranslation(['common', 'liveMap']);
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    >
      <Button variant="default" onClick={onClear}>
        {t('liveMap:noMatches.action')}
      </Button>
    </EmptyState>
  );
}
