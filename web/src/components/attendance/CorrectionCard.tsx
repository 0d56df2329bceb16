import { Badge, Group, Stack, Text, VisuallyHidden } from '@mantine/core';
import { ArrowRight } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Correction } from '../../../../domain/schemas/attendance';
import { useAttendanceText } from '../../../../src/hooks/use-attendance-text';
import { CORRECTION_STATUS_TONES } from '../../../../src/themes/day-status';
import { DecisionButtons } from './ReviewButtons';

interface CorrectionProps {
  correction: Correction;
}

/** Each changed figure, before and after. */
export function CorrectionChanges({
  correction,
}: CorrectionProps): JSX.Element {
  const { t } = useTranslation('webPayroll');
  const { listChanges } = useAttendanceText();
  return (
    <Group style={{ rowGap: 0 }}>
      {listChanges(correction).map(({ label, from, to }) => (
        <Group key={label} gap={6} wrap="nowrap">
          <span>{label}</span>
          <Text span c="dimmed">
            {from}
          </Text>
          <ArrowRight size={14} />
          <VisuallyHidden>{t('review.changedTo')}</VisuallyHidden>
          <Text span fw={700}>
            {to}
          </Text>
        </Group>
      ))}
    </Group>
  );
}

/** What was changed, why and by whom. A pending request is answered here. */
export function CorrectionCard({ correction }: CorrectionProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { listAuthorLines } = useAttendanceText();
  const { status, reason, decisionNote } = correction;

  return (
    <Stack
      gap="xs"
      p="md"
      bdrs="lg"
      bd="1px solid var(--color-border)"
      style={{ overflowWrap: 'anywhere' }}
    >
      <Badge color={CORRECTION_STATUS_TONES[status]}>
        {t(`correction.status.${status}`)}
      </Badge>
      <CorrectionChanges correction={correction} />
      <Text>{`“${reason}”`}</Text>
      <div>
        {listAuthorLines(correction).map(line => (
          <Text key={line} size="xs" c="dimmed">
            {line}
          </Text>
        ))}
      </div>
      {decisionNote !== '' && <Text>{`“${decisionNote}”`}</Text>}
      {status === 'pending' && <DecisionButtons correction={correction} />}
    </Stack>
  );
}
