import { Stack } from '@mantine/core';
import { Flag } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayFlag } from '../../../../domain/schemas/attendance';
import { getFlagTone } from '../../../../src/themes/status-tones';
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
        <Notice key={flag} icon={Flag} tone={getFlagTone(isReviewed)}>
          {t(`flags.${flag}`)}
        </Notice>
      ))}
    </Stack>
  );
}
