import { Box, Stack, Text } from '@mantine/core';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { LivePerson } from '../../../../domain/live/live-person';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { LIVE_STATE_TONES } from '../../../../src/themes/status-tones';
import { BatteryLevel } from '../../components/people/BatteryLevel';
import { PersonAvatar } from '../../components/people/PersonAvatar';

interface PersonSummaryProps {
  person: LivePerson;
  now: number;
}

/** The cells of a flex row: who it is, what they are doing, and when they were last seen. */
export const PersonSummary = memo(function PersonSummary({
  person,
  now,
}: PersonSummaryProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { formatLastSeen } = useFormatters();
  const { user, state, activity, battery, lastSeenAt } = person;
  return (
    <>
      <PersonAvatar name={user.name} state={state} size={40} />
      <Box flex={1} miw={0}>
        <Text fw={500} truncate title={user.name}>
          {user.name}
        </Text>
        <Text fz={13} c="dimmed" truncate>
          <Text span inherit c={LIVE_STATE_TONES[state]}>
            {t(`activity.${activity}`)}
          </Text>
          {user.teamName && ` · ${user.teamName}`}
        </Text>
      </Box>
      <Stack gap={2} align="end">
        {battery !== null && <BatteryLevel percent={battery} />}
        <Text size="xs" c="dimmed">
          {lastSeenAt === null
            ? t('noPosition')
            : formatLastSeen(lastSeenAt, now)}
        </Text>
      </Stack>
    </>
  );
});
