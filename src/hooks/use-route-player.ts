import { useMemo } from 'react';
import { getBounds } from '../../domain/geo/coordinate';
import type { RecordedRoute } from '../../domain/route/recorded-route';
import { listDrawnSessions } from '../../domain/route/route-lines';
import { getPositionAt } from '../../domain/route/route-position';
import {
  buildTimeline,
  findTimelineIndex,
  getRouteSpan,
} from '../../domain/route/route-timeline';
import { usePlayback } from './use-playback';

/** The playback of `route`, and what the map and the timeline show at its time. */
export function useRoutePlayer(route: RecordedRoute, initialTime?: number) {
  const sessions = useMemo(() => listDrawnSessions(route), [route]);
  const bounds = useMemo(() => getBounds(sessions.flat()), [sessions]);
  const timeline = useMemo(() => buildTimeline(route), [route]);
  const span = getRouteSpan(route);
  const playback = usePlayback(span, initialTime);

  return {
    bounds,
    timeline,
    span,
    playback,
    position: getPositionAt(sessions, playback.time),
    currentIndex: findTimelineIndex(timeline, playback.time),
  };
}
