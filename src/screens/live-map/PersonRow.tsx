import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isBatteryLow,
  type LivePerson,
  type LiveState,
} from '../../../domain/live/live-person';
import { Avatar } from '../../components/badges/Avatar';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING, type ColorName } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface PersonRowProps {
  person: LivePerson;
  now: number;
  onPress: (userId: string) => void;
}

const STATE_COLORS: Record<LiveState, ColorName> = {
  moving: 'accentText',
  stationary: 'warning',
  off: 'textSecondary',
};

function BatteryLevel({ percent }: { percent: number }): JSX.Element {
  const { colors } = useTheme();
  const isLow = isBatteryLow(percent);
  const Icon = isLow ? BatteryLow : BatteryMedium;
  return (
    <Row gap="xs">
      <Icon size={16} color={isLow ? colors.danger : colors.textSecondary} />
      <Typography
        variant="secondary"
        weight="medium"
        color={isLow ? 'danger' : 'textPrimary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {`${percent}%`}
      </Typography>
    </Row>
  );
}

export const PersonRow = memo(function PersonRow({
  person,
  now,
  onPress,
}: PersonRowProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { formatLastSeen } = useFormatters();
  const { user, state, activity, battery, lastSeenAt } = person;
  const activityText = t(`activity.${activity}`);
  const lastSeenText =
    lastSeenAt === null ? null : formatLastSeen(lastSeenAt, now);
  const labelParts = [
    user.name,
    activityText,
    user.teamName,
    battery === null ? null : t('battery', { percent: battery }),
    lastSeenText === null
      ? t('noPosition')
      : t('lastSeen', { time: lastSeenText }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(part => part !== null).join(', ')}
      onPress={() => onPress(user.id)}
    >
      <Row style={styles.row}>
        <Avatar name={user.name} status={state} />
        <View style={styles.identity}>
          <Typography weight="bold" numberOfLines={1}>
            {user.name}
          </Typography>
          <Typography
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
          >
            <Typography variant="secondary" color={STATE_COLORS[state]}>
              {activityText}
            </Typography>
            {user.teamName !== null && ` · ${user.teamName}`}
          </Typography>
        </View>
        <View style={styles.readings}>
          {battery !== null && <BatteryLevel percent={battery} />}
          <Typography
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {lastSeenText ?? t('noPosition')}
          </Typography>
        </View>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  identity: { flex: 1 },
  readings: { alignItems: 'flex-end', gap: 2 },
});
