import Flag from 'lucide-react-native/icons/flag';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayFlag } from '../../../domain/schemas/attendance';
import { getFlagTone } from '../../themes/status-tones';
import { Notice } from '../feedback/Notice';
import { Column } from '../layout/Stack';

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
    <Column gap="sm">
      {flags.map(flag => (
        <Notice
          key={flag}
          icon={Flag}
          tone={getFlagTone(isReviewed)}
          message={t(`flags.${flag}`)}
        />
      ))}
    </Column>
  );
}
