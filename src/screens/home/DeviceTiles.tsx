import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toLocalDate } from '../../../domain/time/time-zone';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Stack';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { useTracking } from '../../hooks/use-tracking';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface TileProps {
  icon: LucideIcon;
  label: string;
  value: string | null;
  detail: string;
}

function Tile({ icon: Icon, label, value, detail }: TileProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Card
      accessible
      role="group"
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <Row gap="xs" style={styles.label}>
        <Icon size={15} color={colors.textSecondary} />
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Typography>
      </Row>
      <Typography
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        color={value === null ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {value ?? '–'}
      </Typography>
      <Typography
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {detail}
      </Typography>
    </Card>
  );
}

export function DeviceTiles(): JSX.Element {
  const { t } = useTranslation('home');
  const { battery, lastFix, sync } = useTracking();
  const { timeZone } = useProfile().organisation;
  const today = useToday();
  const { formatTime, formatDate, formatNumber } = useFormatters();
  const chargeKey = battery?.isCharging
    ? 'tiles.charging'
    : 'tiles.notCharging';
  const syncedKey = sync.rejection ? 'tiles.someRefused' : 'tiles.synced';
  const hasPending = sync.pendingPointCount + sync.pendingRecordCount > 0;

  function describeLastFix(): string {
    if (lastFix === null) {
      return t('tiles.noFix');
    }
    const date = toLocalDate(lastFix.ts, timeZone);
    return date === today
      ? t('tiles.accuracy', { metres: formatNumber(lastFix.accuracyM) })
      : formatDate(date, 'short');
  }

  return (
    <Row gap="sm" style={styles.tiles}>
      <Tile
        icon={battery?.isCharging ? BatteryCharging : BatteryMedium}
        label={t('tiles.battery')}
        value={battery && `${battery.percent}%`}
        detail={t(battery ? chargeKey : 'tiles.unknown')}
      />
      <Tile
        icon={LocateFixed}
        label={t('tiles.lastFix')}
        value={lastFix && formatTime(lastFix.ts)}
        detail={describeLastFix()}
      />
      <Tile
        icon={CloudUpload}
        label={t('tiles.pending')}
        value={formatNumber(sync.pendingPointCount)}
        detail={t(hasPending ? 'tiles.waiting' : syncedKey)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    gap: 0,
    padding: SPACING.md - 1,
    paddingRight: SPACING.xs,
    borderRadius: RADII.input,
  },
  label: { marginBottom: SPACING.xs },
});
