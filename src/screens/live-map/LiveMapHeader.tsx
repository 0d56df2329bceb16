import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FilteredPeople } from '../../../domain/live/live-filter';
import { LIVE_STATES, type LiveState } from '../../../domain/live/live-person';
import { MOTION_APPEARANCES } from '../../components/badges/motion-status';
import { Logo } from '../../components/brand/Logo';
import { IconButton } from '../../components/buttons/IconButton';
import { Chip } from '../../components/inputs/Chip';
import { ChipRow } from '../../components/inputs/ChipRow';
import { MAP_HEADER_HEIGHT, MapHeader } from '../../components/maps/MapHeader';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import { useUnreadAlertCount } from '../../hooks/use-alerts';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

/** The title row and the chips, below the status bar. */
export const LIVE_MAP_HEADER_HEIGHT =
  MAP_HEADER_HEIGHT + SIZES.touchTarget + SPACING.xs;

interface StateChipsProps {
  counts: FilteredPeople['counts'];
  state: LiveState | null;
  onStateChange: (state: LiveState | null) => void;
}

function StateChips({
  counts,
  state,
  onStateChange,
}: StateChipsProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { tones } = useTheme();
  return (
    <ChipRow label={t('stateFilter')}>
      <Chip
        label={t('all')}
        count={counts.all}
        isSelected={state === null}
        onPress={() => onStateChange(null)}
      />
      {LIVE_STATES.map(option => {
        const { icon: Icon, tone } = MOTION_APPEARANCES[option];
        const { fill } = tones[tone];
        return (
          <Chip
            key={option}
            label={t(`activity.${option}`)}
            count={counts[option]}
            leading={<Icon size={12} color={fill} fill={fill} />}
            isSelected={state === option}
            onPress={() => onStateChange(option)}
          />
        );
      })}
    </ChipRow>
  );
}

interface LiveMapHeaderProps extends Omit<StateChipsProps, 'counts'> {
  /** Null leaves out the chips. */
  counts: StateChipsProps['counts'] | null;
}

export function LiveMapHeader({
  counts,
  ...chipProps
}: LiveMapHeaderProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const navigation = useNavigation();
  const { organisation } = useProfile();
  const { formatDate } = useFormatters();
  const today = useToday();
  const unreadCount = useUnreadAlertCount();

  return (
    <MapHeader
      below={counts !== null && <StateChips counts={counts} {...chipProps} />}
    >
      <Logo />
      <View style={styles.title}>
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {organisation.name}
        </Typography>
        <Typography
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(today, 'long')}
        </Typography>
      </View>
      <IconButton
        icon={Bell}
        variant="map"
        label={
          unreadCount > 0
            ? t('unreadAlerts', { count: unreadCount })
            : t('alerts')
        }
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Alerts')}
      />
    </MapHeader>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
