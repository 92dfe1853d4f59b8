import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useFormatter } from '../../context/PreferencesContext';
import { addDays, countDaysInRange, DAYS_PER_WEEK, listDates } from '../../domain/dates';
import type { DateRange } from '../../domain/types';
import { AppText, type AppTextProps } from '../ui/AppText';
import { PLOT_HEIGHT, PLOT_INSET, type ChartScales } from './chartScales';

const LABEL_HEIGHT = TEXT_VARIANTS.section.lineHeight;
const LABEL_CHARACTER_WIDTH = 7.5;

/** A longer range is labelled with months and years. */
const MAX_DAY_LABEL_RANGE_DAYS = 300;

/** The plot and the time axis below it. */
export const CHART_HEIGHT = PLOT_HEIGHT + LABEL_HEIGHT;

interface ValueAxisProps {
  scales: ChartScales;
}

interface TimeAxisProps {
  range: DateRange;
}

/** Keeps its size at every system text size, because the drawing that it labels does. */
export function AxisLabel(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="section"
      weight="regular"
      color="secondaryText"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      {...props}
      style={[styles.label, props.style]}
    />
  );
}

export function ValueAxis({ scales }: ValueAxisProps): ReactNode {
  const { formatNumber } = useFormatter();
  const fractionDigits = scales.valueTicks.every(Number.isInteger) ? 0 : 1;
  const labels = scales.valueTicks.map((tick) => ({
    text: formatNumber(tick, fractionDigits, fractionDigits),
    top: scales.getY(tick) - LABEL_HEIGHT / 2,
  }));
  const width = Math.max(...labels.map(({ text }) => text.length)) * LABEL_CHARACTER_WIDTH;
  return (
    <View aria-hidden style={{ width: width + SPACING.xs }}>
      {labels.map(({ text, top }) => (
        <AxisLabel key={text} style={[styles.valueLabel, { top }]}>
          {text}
        </AxisLabel>
      ))}
    </View>
  );
}

/** Labels each day of a range of up to a week, else its first, middle and last day. */
export function TimeAxis({ range }: TimeAxisProps): ReactNode {
  const { formatDate } = useFormatter();
  const dayCount = countDaysInRange(range);
  const middleDate = addDays(range.startDate, Math.floor((dayCount - 1) / 2));
  const dateStyle = dayCount > MAX_DAY_LABEL_RANGE_DAYS ? 'monthShortYear' : 'monthDay';
  return (
    <View aria-hidden style={styles.timeAxis}>
      {dayCount <= DAYS_PER_WEEK
        ? listDates(range).map((date) => (
            <AxisLabel key={date} align="center" style={styles.weekdayLabel}>
              {formatDate(date, 'weekdayShort')}
            </AxisLabel>
          ))
        : [range.startDate, middleDate, range.endDate].map((date) => (
            <AxisLabel key={date}>{formatDate(date, dateStyle)}</AxisLabel>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0 },
  valueLabel: { position: 'absolute', right: SPACING.xs },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PLOT_INSET,
  },
  weekdayLabel: { flex: 1 },
});
