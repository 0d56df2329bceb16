import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WorkHours } from '../../../domain/schemas/settings';
import { useFormatters } from '../../hooks/use-formatters';
import { WEEKDAYS_FROM_MONDAY } from '../../i18n/formatters';
import { RADII, SIZES } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { ButtonRow } from '../buttons/ButtonRow';
import { Touchable } from '../buttons/Touchable';
import { InlineError } from '../feedback/InlineError';
import { Column } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { TimeField } from './TimeField';

interface DayChipProps {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayChip({ weekday, isSelected, onPress }: DayChipProps): JSX.Element {
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const fillStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.control, borderColor: colors.border };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatWeekday(weekday, 'weekday')}
      onPress={onPress}
      style={styles.dayTarget}
    >
      <View style={[styles.day, fillStyle]}>
        <Typography
          variant="caption"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'onAccent' : 'textSecondary'}
          allowFontScaling={false}
        >
          {formatWeekday(weekday, 'shortWeekday')}
        </Typography>
      </View>
    </Touchable>
  );
}

interface WorkHoursEditorProps {
  value: WorkHours;
  onChange: (value: WorkHours) => void;
  /** An `ErrorReason` of `workDays`. */
  error?: string;
}

export function WorkHoursEditor({
  value,
  onChange,
  error,
}: WorkHoursEditorProps): JSX.Element {
  const { t } = useTranslation('common');
  const { workDays, workStart, workEnd } = value;

  function toggleDay(weekday: number): void {
    const nextDays = workDays.includes(weekday)
      ? workDays.filter(day => day !== weekday)
      : [...workDays, weekday].sort();
    onChange({ ...value, workDays: nextDays });
  }

  return (
    <Column>
      <View role="group" aria-label={t('workHours.days')} style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <DayChip
            key={weekday}
            weekday={weekday}
            isSelected={workDays.includes(weekday)}
            onPress={() => toggleDay(weekday)}
          />
        ))}
      </View>
      <InlineError error={error} />
      <ButtonRow>
        <TimeField
          label={t('workHours.start')}
          value={workStart}
          onChange={time => onChange({ ...value, workStart: time })}
        />
        <TimeField
          label={t('workHours.end')}
          value={workEnd}
          onChange={time => onChange({ ...value, workEnd: time })}
        />
      </ButtonRow>
      {workEnd <= workStart && (
        <Typography variant="secondary" color="textSecondary">
          {t('workHours.overnight')}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginHorizontal: -2 },
  dayTarget: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  day: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
