import type { RecordedRoute } from '../../../domain/route/recorded-route';
import {
  summarizeDay,
  toRecordedRoute,
} from '../../../domain/summary/summarize-day';
import type { StoredPoint } from '../sync/point-log';
import type { PointQueue } from '../sync/point-queue';

interface DayRoute {
  addPoint: (point: StoredPoint) => void;
  /** In the background no screen shows the route, so it is not brought up to date. */
  getRoute: (
    workDate: string,
    stationaryMin: number,
    isForeground: boolean,
  ) => RecordedRoute | null;
}

/** Home's route. It reads the queue once for each work date, and again after a removal. */
export function createDayRoute(queue: PointQueue): DayRoute {
  let day: {
    workDate: string;
    removalCount: number;
    points: StoredPoint[];
    summaryKey?: string;
    route: RecordedRoute | null;
  } | null = null;

  return {
    addPoint(point) {
      if (day?.workDate === point.workDate) {
        day.points.push(point);
      }
    },
    getRoute(workDate, stationaryMin, isForeground) {
      const removalCount = queue.getRemovalCount();
      if (day?.workDate !== workDate || day.removalCount !== removalCount) {
        day = null;
      }
      if (!isForeground) {
        return day?.route ?? null;
      }
      day ??= {
        workDate,
        removalCount,
        points: queue.listPointsOf(workDate),
        route: null,
      };
      const { points } = day;
      const summaryKey = `${points.length} ${stationaryMin}`;
      if (day.summaryKey !== summaryKey) {
        const summary = summarizeDay({ points, stationaryMin, geofences: [] });
        day.route = summary && toRecordedRoute(workDate, summary);
        day.summaryKey = summaryKey;
      }
      return day.route;
    },
  };
}
