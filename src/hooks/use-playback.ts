import { useCallback, useEffect, useState } from 'react';
import type { Interval } from '../../domain/schemas/attendance';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

const PLAYBACK_SPEEDS = [1, 4, 16];
const DEFAULT_SPEED_INDEX = 1;
const FRAME_INTERVAL_MS = 100;

/** At 1x, one second plays one minute of the route. */
const ROUTE_MS_PER_FRAME = (MINUTE_MS * FRAME_INTERVAL_MS) / SECOND_MS;

export interface Playback {
  time: number;
  speed: number;
  isPlaying: boolean;
  togglePlaying: () => void;
  cycleSpeed: () => void;
  /** Pauses at `time`. */
  seek: (time: number) => void;
}

/** Starts paused at `initialTime`, or else at the end, where the whole route shows. */
export function usePlayback(
  { start, end }: Interval,
  initialTime = Infinity,
): Playback {
  const [requestedTime, setRequestedTime] = useState(initialTime);
  const [isStarted, setIsStarted] = useState(false);
  const [speedIndex, setSpeedIndex] = useState(DEFAULT_SPEED_INDEX);
  const speed = PLAYBACK_SPEEDS[speedIndex] ?? 1;
  const time = Math.min(Math.max(requestedTime, start), end);
  const isPlaying = isStarted && time < end;

  useEffect(() => {
    if (isPlaying) {
      const timer = setInterval(
        () => setRequestedTime(current => current + ROUTE_MS_PER_FRAME * speed),
        FRAME_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isPlaying, speed]);

  const seek = useCallback((nextTime: number) => {
    setIsStarted(false);
    setRequestedTime(nextTime);
  }, []);

  return {
    time,
    speed,
    isPlaying,
    seek,
    togglePlaying() {
      setRequestedTime(time < end ? time : start);
      setIsStarted(!isPlaying);
    },
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % PLAYBACK_SPEEDS.length),
  };
}
