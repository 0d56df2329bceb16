import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Interval } from '../../../domain/schemas/attendance';
import { SECOND_MS } from '../../../domain/time/durations';
import { useFormatters } from '../../hooks/use-formatters';
import type { Playback } from '../../hooks/use-playback';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconCircle } from '../badges/IconCircle';
import { Touchable } from '../buttons/Touchable';
import { ThemedSlider } from '../inputs/ThemedSlider';
import { Row } from '../layout/Stack';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';

interface PlaybackControlsProps {
  span: Interval;
  playback: Playback;
}

export function PlaybackControls({
  span: { start, end },
  playback: { time, speed, isPlaying, togglePlaying, cycleSpeed, seek },
}: PlaybackControlsProps): JSX.Element {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  // Native sliders hold 32-bit floats, which are too coarse for epoch milliseconds.
  const toSliderValue = (instant: number) =>
    Math.ceil((instant - start) / SECOND_MS);

  return (
    <Row gap="sm" style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={togglePlaying}
      >
        <IconCircle
          isSolid
          isIconFilled
          icon={isPlaying ? Pause : Play}
          size={48}
        />
      </Touchable>
      <View style={styles.track}>
        <Row isSpread gap="xs" style={styles.times}>
          {[start, time, end].map((instant, index) => (
            <Typography
              key={index}
              role={index === 1 ? 'timer' : undefined}
              variant={index === 1 ? 'heading' : 'caption'}
              color={index === 1 ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatTime(instant)}
            </Typography>
          ))}
        </Row>
        <ThemedSlider
          aria-label={t('slider')}
          aria-valuetext={formatTime(time)}
          maximumValue={Math.max(1, toSliderValue(end))}
          value={toSliderValue(time)}
          onValueChange={value => seek(start + value * SECOND_MS)}
        />
      </View>
      <Touchable
        aria-label={t('speedLabel', { speed })}
        onPress={cycleSpeed}
        style={[styles.speed, { backgroundColor: colors.surfaceRaised }]}
      >
        <Typography
          variant="secondary"
          weight="bold"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('speed', { speed })}
        </Typography>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -RADII.sheet,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  track: { flex: 1 },
  times: { paddingHorizontal: SPACING.sm, marginBottom: -SPACING.sm },
  speed: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
