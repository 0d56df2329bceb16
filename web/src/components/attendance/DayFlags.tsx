import { Stack } from '@mantine/core';
import { Flag } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayFlag } from '../../../../domain/schemas/attendance';
import { Notice } from '../feedback/Notice';

interface DayFlagsProps {
  flags: readonly DayFlag[];
  isReviewed?: boolean;
}

export function DayFlags({
  flags,
  isReviewed = false,
}: DayFlagsProps): JSX.Element {
  const { t } = useTranslation('attendance');
  return (
    <Stack gap="xs">
      {flags.map(flag => (
        <Notice
          key={flag}
          icon={Flag}
          tone={isReviewed ? 'neutral' : 'warning'}
        >
          {t(`flags.${flag}`)}
        </Notice>
      ))}
    </Stack>
  );
}
