import { Tooltip } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_VALUE } from '../../../../src/hooks/use-attendance-text';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import type { ChartBar } from '../../../../src/hooks/use-report-summary';
import classes from './DailyBarChart.module.css';

const MAX_BAR_HEIGHT = 88;
const MAX_LABEL_COUNT = 7;

/** Up to a week, each bar has its value and date. In longer ranges, a tooltip has them. */
export function DailyBarChart({
  bars,
}: {
  bars: readonly ChartBar[];
}): JSX.Element {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const maxValue = Math.max(...bars.map(bar => bar.value));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const isLabelled = labelInterval === 1;

  return (
    <ol aria-label={t('chartLabel')} className={classes.chart}>
      {bars.map(({ date, value, valueText }, index) => {
        const label = `${formatDate(date, 'short')} · ${valueText}`;
        return (
          <Tooltip key={date} label={label}>
            <li aria-label={label} className={classes.column}>
              {isLabelled && <span>{value === 0 ? NO_VALUE : valueText}</span>}
              <span
                className={classes.bar}
                data-highest={value === maxValue}
                style={{ height: value && (MAX_BAR_HEIGHT * value) / maxValue }}
              />
              {index % labelInterval === 0 && (
                <span className={classes.date}>
                  {formatDate(date, isLabelled ? 'shortWeekday' : 'dayMonth')}
                </span>
              )}
            </li>
          </Tooltip>
        );
      })}
    </ol>
  );
}
