import { Badge, Text, UnstyledButton } from '@mantine/core';
import { Clock, Power, Route, WifiOff } from 'lucide-react';
import { memo, useEffect, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getTimelinePhase,
  type TimelineItem,
  type TimelinePhase,
} from '../../../../domain/route/route-timeline';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useRouteText } from '../../../../src/hooks/use-route-text';
import { StopNumber } from './RouteMarkers';
import classes from './RouteTimeline.module.css';

const LEG_ICONS = { travel: Route, signalGap: WifiOff, sharingOff: Power };

interface RouteTimelineProps {
  timeline: readonly TimelineItem[];
  /** -1 once the route has ended. */
  currentIndex: number;
  onSeek: (time: number) => void;
}

export const RouteTimeline = memo(function RouteTimeline({
  timeline,
  currentIndex,
  onSeek,
}: RouteTimelineProps): JSX.Element {
  const { t } = useTranslation('web');
  const { describeItem } = useRouteText();
  const listRef = useRef<HTMLOListElement>(null);
  useEffect(() => {
    listRef.current?.children[currentIndex]?.scrollIntoView({
      block: 'nearest',
    });
  }, [currentIndex]);

  return (
    <ol ref={listRef} aria-label={t('route.timeline')} className={classes.list}>
      {timeline.map((item, index) => (
        <TimelineRow
          key={item.start}
          item={item}
          title={describeItem(item)}
          phase={getTimelinePhase(index, currentIndex)}
          onClick={() => onSeek(item.start)}
        />
      ))}
    </ol>
  );
});

interface TimelineRowProps {
  item: TimelineItem;
  title: string;
  phase: TimelinePhase;
  onClick: () => void;
}

function TimelineRow({
  item,
  title,
  phase,
  onClick,
}: TimelineRowProps): JSX.Element {
  const { formatTime, formatDuration } = useFormatters();
  const isCurrent = phase === 'current';

  return (
    <li className={classes.item} data-kind={item.kind} data-phase={phase}>
      <UnstyledButton
        className={classes.button}
        aria-current={isCurrent && 'time'}
        onClick={onClick}
      >
        <span className={classes.rail}>
          {item.kind === 'stop' && (
            <StopNumber value={item.stopNumber} isCurrent={isCurrent} />
          )}
        </span>
        {item.kind === 'stop' ? (
          <>
            <span className={classes.stop}>
              <Text span display="block" fw={700} truncate>
                {title}
              </Text>
              <Text span display="block" size="xs" c="dimmed">
                {`${formatTime(item.start)}–${formatTime(item.end)}`}
              </Text>
            </span>
            <Badge
              component="span"
              color="neutral"
              leftSection={<Clock size={12} />}
            >
              {formatDuration(item.end - item.start)}
            </Badge>
          </>
        ) : (
          <LegText kind={item.kind} text={title} />
        )}
      </UnstyledButton>
    </li>
  );
}

function LegText({
  kind,
  text,
}: {
  kind: keyof typeof LEG_ICONS;
  text: string;
}): JSX.Element {
  const Icon = LEG_ICONS[kind];
  return (
    <span className={classes.leg}>
      <Icon size={14} />
      {text}
    </span>
  );
}
