import { Group } from '@mantine/core';
import { BatteryLow, BatteryMedium } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { isBatteryLow } from '../../../../domain/live/live-person';

export function BatteryLevel({ percent }: { percent: number }): JSX.Element {
  const { t } = useTranslation('liveMap');
  const isLow = isBatteryLow(percent);
  const Icon = isLow ? BatteryLow : BatteryMedium;
  return (
    <Group
      role="img"
      aria-label={t('battery', { percent })}
      gap={4}
      wrap="nowrap"
      fz={13}
      fw={500}
      c={isLow ? 'danger' : undefined}
    >
      <Icon size={16} />
      {percent}%
    </Group>
  );
}
