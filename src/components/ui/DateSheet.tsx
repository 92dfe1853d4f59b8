import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/TodayContext';
import { addDays, isDateInRange, SUPPORTED_DATE_RANGE } from '../../domain/dates';
import type { DateRange, LocalDate } from '../../domain/types';
import { useDateLabels } from '../../hooks/useDateLabels';
import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { Sheet } from './Sheet';

const SHORTCUT_DAY_OFFSETS = [-1, 0, 1];

export interface DateOptions {
  title: string;
  initialDate: LocalDate;
  confirmLabel?: string;
  /** The dates that can be picked. */
  range?: DateRange;
}

interface DateSheetProps extends DateOptions {
  onResult(date: LocalDate): void;
}

/** The app's one date picker. */
export function DateSheet(props: DateSheetProps): ReactNode {
  const { title, initialDate, confirmLabel, range = SUPPORTED_DATE_RANGE, onResult } = props;
  const { t } = useTranslation();
  const { DateWheel } = useServices();
  const { colorScheme } = useAppTheme();
  const { localeTag, formatter } = usePreferences();
  const { getDateLabel } = useDateLabels();
  const today = useToday();
  const [date, setDate] = useState(initialDate);

  const shortcuts = SHORTCUT_DAY_OFFSETS.map((offset) => addDays(today, offset))
    .filter((shortcutDate) => isDateInRange(shortcutDate, range))
    .map((value) => ({ value, label: getDateLabel(value) }));

  return (
    <Sheet
      title={title}
      subtitle={formatter.formatDate(date, 'full')}
      footer={<Button label={confirmLabel ?? t('common.done')} onPress={() => onResult(date)} />}
    >
      <ChipGroup label={title} choices={shortcuts} selectedValue={date} onSelect={setDate} />
      <View style={styles.wheel}>
        <DateWheel
          date={date}
          range={range}
          label={t('common.date')}
          localeTag={localeTag}
          colorScheme={colorScheme}
          onChange={setDate}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center' },
});
