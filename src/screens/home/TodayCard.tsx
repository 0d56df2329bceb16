import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildShift } from '../../../domain/time/shift';
import {
  getScheduledDay,
  getTeamHours,
} from '../../../domain/time/work-schedule';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Stack';
import { Figure } from '../../components/text/Figure';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import { useGetAttendanceQuery } from '../../redux/endpoints/attendance-endpoints';
import { ShiftProgress } from './ShiftProgress';
import { deriveTodayFigures } from './today-figures';
import { isAtWork } from './work-status';

interface LabelledFigureProps {
  label: string;
  value?: string;
  unit?: string;
}

function LabelledFigure({
  label,
  value = '–',
  unit,
}: LabelledFigureProps): JSX.Element {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit].join(' ').trim()}
      style={styles.figure}
    >
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Figure value={value} unit={unit} />
    </View>
  );
}

export function TodayCard(): JSX.Element {
  const { t } = useTranslation('home');
  const profile = useProfile();
  const snapshot = useTracking();
  const now = useNow();
  const formatters = useFormatters();
  const { formatTime, formatDistanceValue, distanceUnit } = formatters;
  const { user, settings, organisation } = profile;
  const { workDate, route, timeEntries } = snapshot;
  const attendance = useGetAttendanceQuery({
    userId: user.id,
    startDate: workDate,
    endDate: workDate,
  });

  const dayKind = getScheduledDay(profile, workDate).kind;
  const shift = buildShift(
    workDate,
    getTeamHours(settings, user.teamId),
    organisation.timeZone,
  );
  const serverInputs = attendance.currentData?.[0]?.inputs;
  const { clockIn, clockOut, distanceKm, coveredMs, source, isClockedIn } =
    deriveTodayFigures({ shift, serverInputs, route, timeEntries }, now);

  function getSummary(): string {
    if (clockIn !== null) {
      return t(source === 'manual' ? 'today.clocked' : 'today.tracked', {
        duration: formatters.formatDuration(coveredMs),
      });
    }
    if (dayKind === 'work' && attendance.currentData === undefined) {
      return attendance.isError ? t('today.phoneOnly') : '';
    }
    return t(`today.empty.${dayKind}`);
  }

  return (
    <Card>
      <Row isSpread>
        <Typography role="heading" variant="heading">
          {t('today.title')}
        </Typography>
        <Typography variant="secondary" color="textSecondary" align="right">
          {getSummary()}
        </Typography>
      </Row>
      <Row isWrapping gap="sm">
        <LabelledFigure
          label={t('today.clockIn')}
          value={clockIn === null ? undefined : formatTime(clockIn)}
        />
        <LabelledFigure
          label={t('today.clockOut')}
          value={
            clockOut === null || isClockedIn || isAtWork(snapshot)
              ? undefined
              : formatTime(clockOut)
          }
        />
        <LabelledFigure
          label={t('today.distance')}
          value={formatDistanceValue(distanceKm)}
          unit={distanceUnit}
        />
      </Row>
      {dayKind === 'work' && (
        <ShiftProgress shift={shift} clockIn={clockIn} clockOut={clockOut} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '30%' } });
