import { Group, Text } from '@mantine/core';
import { CircleAlert, Info, type LucideIcon } from 'lucide-react';
import type { JSX, ReactNode } from 'react';
import { useErrorText } from '../../../../src/hooks/use-error-text';
import type { Tone } from '../../../../src/themes/tokens';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon: Icon = Info,
  action,
  children,
}: NoticeProps): JSX.Element {
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="sm"
      wrap="nowrap"
      px="md"
      py="sm"
      bdrs="md"
      bg={`var(--tone-${tone}-tint)`}
      c={tone}
    >
      <Icon size={18} />
      <Text flex={1} miw={0}>
        {children}
      </Text>
      {action}
    </Group>
  );
}

/** `error` is an `ErrorReason`, a `Failure` or a thrown value. Without one, nothing shows. */
export function ErrorNotice({ error }: { error: unknown }): JSX.Element | null {
  const getErrorText = useErrorText();
  return error ? (
    <Notice tone="danger" icon={CircleAlert}>
      {getErrorText(error)}
    </Notice>
  ) : null;
}
