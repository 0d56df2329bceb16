import { FlashList } from '@shopify/flash-list';
import { memo, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import {
  getTimelinePhase,
  type TimelineItem,
} from '../../../domain/route/route-timeline';
import type { DayFlag } from '../../../domain/schemas/attendance';
import { useRouteText } from '../../hooks/use-route-text';
import { SPACING } from '../../themes/tokens';
import { DayFlags } from '../attendance/DayFlags';
import { useBottomInset } from '../layout/use-bottom-inset';
import { TimelineRow } from './TimelineRow';

interface RouteTimelineProps {
  timeline: TimelineItem[];
  /** -1 once the route has ended. */
  currentIndex: number;
  flags: DayFlag[];
  onSeek: (time: number) => void;
}

export const RouteTimeline = memo(function RouteTimeline({
  timeline,
  currentIndex,
  flags,
  onSeek,
}: RouteTimelineProps): JSX.Element {
  const { describeItem } = useRouteText();
  const paddingBottom = useBottomInset();

  return (
    <FlashList
      data={timeline}
      keyExtractor={item => String(item.start)}
      getItemType={item => item.kind}
      contentContainerStyle={{ paddingTop: SPACING.md, paddingBottom }}
      ListHeaderComponent={flags.length > 0 ? <DayFlags flags={flags} /> : null}
      ListHeaderComponentStyle={styles.flags}
      renderItem={({ item, index }) => (
        <TimelineRow
          item={item}
          title={describeItem(item)}
          phase={getTimelinePhase(index, currentIndex)}
          isFirst={index === 0}
          isLast={index === timeline.length - 1}
          onPress={onSeek}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  flags: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
