import { ActionIcon, Button, Group, Slider, Text } from '@mantine/core';
import { Pause, Play } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Interval } from '../../../../domain/schemas/attendance';
import { MINUTE_MS } from '../../../../domain/time/durations';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import type { Playback } from '../../../../src/hooks/use-playback';

interface PlaybackControlsProps {
  span: Interval;
  playback: Playback;
  /** The person has let go of the slider at `time`. */
  onSeekEnd: (time: number) => void;
}

export function PlaybackControls({
  span: { start, end },
  playback: { time, speed, isPlaying, togglePlaying, cycleSpeed, seek },
  onSeekEnd,
}: PlaybackControlsProps): JSX.Element {
  const { t } = useTranslation('history');
  const { formatTime } = useFormatters();
  const toMinutes = (instant: number) =>
    Math.ceil((instant - start) / MINUTE_MS);
  const toInstant = (minutes: number) => start + minutes * MINUTE_MS;
  const Icon = isPlaying ? Pause : Play;

  return (
    <Group gap="sm" px="md" py="sm" wrap="nowrap" bg="var(--color-surface)">
      <ActionIcon
        variant="filled"
        color="accent"
        size={44}
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onClick={togglePlaying}
      >
        <Icon size={18} fill="currentColor" />
      </ActionIcon>
      <Text role="timer" fz={20} fw={700}>
        {formatTime(time)}
      </Text>
      <Text size="xs" c="dimmed" visibleFrom="lg" ml="sm">
        {formatTime(start)}
      </Text>
      <Slider
        flex={1}
        size="sm"
        thumbSize={18}
        thumbLabel={t('slider')}
        thumbValueText={formatTime(time)}
        label={null}
        max={Math.max(1, toMinutes(end))}
        value={toMinutes(time)}
        onChange={minutes => seek(toInstant(minutes))}
        onChangeEnd={minutes => onSeekEnd(toInstant(minutes))}
      />
      <Text size="xs" c="dimmed">
        {formatTime(end)}
      </Text>
      <Button
        variant="default"
        w={52}
        px={0}
        aria-label={t('speedLabel', { speed })}
        onClick={cycleSpeed}
      >
        {t('speed', { speed })}
      </Button>
    </Group>
  );
}
