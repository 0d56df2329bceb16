import { Text, Title } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordedRoute } from '../../../../domain/route/recorded-route';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useRoutePlayer } from '../../../../src/hooks/use-route-player';
import { useRouteText } from '../../../../src/hooks/use-route-text';
import { DayFlags } from '../attendance/DayFlags';
import { MapView } from '../map/MapView';
import classes from './EmployeeRoute.module.css';
import { PlaybackControls } from './PlaybackControls';
import { RouteLines } from './RouteLines';
import { PositionMarker, StopMarkers } from './RouteMarkers';
import { RouteTimeline } from './RouteTimeline';

interface RoutePlayerProps {
  route: RecordedRoute;
  initialTime?: number;
  /** The person has chosen `time`. Playing does not call it. */
  onTimeChosen: (time: number) => void;
}

export function RoutePlayer({
  route,
  initialTime,
  onTimeChosen,
}: RoutePlayerProps): JSX.Element {
  const { t } = useTranslation('history');
  const { bounds, timeline, span, playback, position, currentIndex } =
    useRoutePlayer(route, initialTime);
  const chooseTime = useCallbackRef((time: number) => {
    playback.seek(time);
    onTimeChosen(time);
  });

  return (
    <>
      <div className={classes.panel}>
        <RouteHeading route={route} />
        <RouteTimeline
          timeline={timeline}
          currentIndex={currentIndex}
          onSeek={chooseTime}
        />
      </div>
      <div className={classes.player}>
        <MapView
          label={t('mapLabel')}
          recenterLabel={t('fitRoute')}
          bounds={bounds}
          cameraKey={route.date}
        >
          <RouteLines route={route} time={playback.time} position={position} />
          <StopMarkers stops={route.stops} onSeek={chooseTime} />
          {position && <PositionMarker position={position} />}
        </MapView>
        <PlaybackControls
          span={span}
          playback={playback}
          onSeekEnd={onTimeChosen}
        />
      </div>
    </>
  );
}

/** Memoised, because `describeRoute` reads every point. */
const RouteHeading = memo(function RouteHeading({
  route,
}: {
  route: RecordedRoute;
}): JSX.Element {
  const { formatDate } = useFormatters();
  const { describeRoute } = useRouteText();
  return (
    <>
      <div>
        <Title order={2}>{formatDate(route.date, 'long')}</Title>
        <Text c="dimmed">{describeRoute(route)}</Text>
      </div>
      {route.flags.length > 0 && <DayFlags flags={route.flags} />}
    </>
  );
});
