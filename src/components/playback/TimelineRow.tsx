import Clock from 'lucide-react-native/icons/clock';
import Power from 'lucide-react-native/icons/power';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  TimelineItem,
  TimelinePhase,
} from '../../../domain/route/route-timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Badge } from '../badges/Badge';
import { STOP_NUMBER_SIZE, StopNumber } from '../badges/StopNumber';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { TextBlock } from '../text/TextBlock';
import { Typography } from '../text/Typography';

const LEG_ICONS = { travel: Route, signalGap: WifiOff, sharingOff: Power };

interface TimelineRowProps {
  item: TimelineItem;
  title: string;
  phase: TimelinePhase;
  isFirst: boolean;
  isLast: boolean;
  onPress: (time: number) => void;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  title,
  phase,
  isFirst,
  isLast,
  onPress,
}: TimelineRowProps): JSX.Element {
  const { colors } = useTheme();
  const { formatTime, formatDuration } = useFormatters();
  const isCurrent = phase === 'current';
  const isRecorded = item.kind === 'stop' || item.kind === 'travel';
  const getRailStyle = (isTravelled: boolean, isHidden: boolean) => [
    styles.rail,
    !isHidden && {
      backgroundColor: isTravelled && isRecorded ? colors.accent : colors.track,
    },
  ];

  return (
    <Touchable onPress={() => onPress(item.start)} style={styles.row}>
      <View aria-hidden style={styles.railColumn}>
        <View style={getRailStyle(phase !== 'future', isFirst)} />
        {item.kind === 'stop' ? (
          <StopNumber value={item.stopNumber} isActive={isCurrent} />
        ) : (
          (isCurrent || isFirst || isLast) && (
            <View
              style={[
                styles.dot,
                { borderColor: isCurrent ? colors.accent : colors.textPrimary },
              ]}
            />
          )
        )}
        <View style={getRailStyle(phase === 'past', isLast)} />
      </View>
      {item.kind === 'stop' ? (
        <Row style={styles.content}>
          <TextBlock
            weight="bold"
            title={title}
            subtitle={`${formatTime(item.start)}–${formatTime(item.end)}`}
          />
          <Badge icon={Clock} label={formatDuration(item.end - item.start)} />
        </Row>
      ) : (
        <LegText kind={item.kind} text={title} isCurrent={isCurrent} />
      )}
    </Touchable>
  );
});

interface LegTextProps {
  kind: keyof typeof LEG_ICONS;
  text: string;
  isCurrent: boolean;
}

function LegText({ kind, text, isCurrent }: LegTextProps): JSX.Element {
  const { colors } = useTheme();
  const Icon = LEG_ICONS[kind];
  const color = isCurrent ? 'accentText' : 'textSecondary';
  return (
    <Row gap="sm" style={styles.content}>
      <Icon size={14} color={colors[color]} />
      <Typography
        variant="secondary"
        weight={isCurrent ? 'bold' : 'regular'}
        color={color}
      >
        {text}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  railColumn: { width: STOP_NUMBER_SIZE, alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  dot: { width: 12, height: 12, borderWidth: 3, borderRadius: RADII.pill },
  content: { flex: 1 },
});
