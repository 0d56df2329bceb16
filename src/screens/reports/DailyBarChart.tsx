import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import type { ChartBar } from '../../hooks/use-report-summary';
import { SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const MAX_BAR_HEIGHT = 88;
const MAX_LABELLED_BAR_COUNT = 7;

interface DailyBarChartProps {
  bars: ChartBar[];
}

/** Up to a week, each bar has its value and weekday. Longer ranges label their ends. */
export function DailyBarChart({ bars }: DailyBarChartProps): JSX.Element {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const maxValue = Math.max(...bars.map(bar => bar.value));
  const isLabelled = bars.length <= MAX_LABELLED_BAR_COUNT;
  const axisBars = isLabelled
    ? bars
    : bars.filter((_, index) => index === 0 || index === bars.length - 1);

  return (
    <View accessible role="img" aria-label={t('chartLabel')}>
      <View style={[styles.plot, { borderColor: colors.border }]}>
        {bars.map(({ date, value, valueText }) => (
          <View key={date} style={styles.column}>
            {isLabelled && (
              <Typography
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {value === 0 ? '–' : valueText}
              </Typography>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: value === 0 ? 0 : (MAX_BAR_HEIGHT * value) / maxValue,
                  backgroundColor:
                    value === maxValue ? colors.accentText : colors.accent,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <Row isSpread style={styles.axis}>
        {axisBars.map(({ date }) => (
          <Typography
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={isLabelled && styles.weekday}
          >
            {formatDate(date, isLabelled ? 'shortWeekday' : 'dayMonth')}
          </Typography>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end', borderBottomWidth: 1 },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: {
    width: '68%',
    maxWidth: 32,
    borderTopLeftRadius: SPACING.sm,
    borderTopRightRadius: SPACING.sm,
  },
  axis: { gap: 0, paddingTop: SPACING.xs },
  weekday: { flex: 1 },
});
