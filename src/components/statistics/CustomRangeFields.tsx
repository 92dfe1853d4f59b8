import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { getRangeUntil, moveRangeBound } from '../../domain/dates';
import type { DateRange } from '../../domain/types';
import { useDialogs } from '../../hooks/useDialogs';
import { Caption } from '../ui/Caption';
import { Columns } from '../ui/Columns';
import { SelectField } from '../ui/SelectField';

const RANGE_BOUNDS = ['startDate', 'endDate'] as const;

interface CustomRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function CustomRangeFields({ range, onChange }: CustomRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { pickDate } = useDialogs();
  const today = useToday();

  async function changeBound(bound: keyof DateRange): Promise<void> {
    const title = t(`statistics.${bound}`);
    const date = await pickDate({ title, initialDate: range[bound], range: getRangeUntil(today) });
    if (date) onChange(moveRangeBound(range, bound, date));
  }

  return (
    <Columns minColumnWidth={168}>
      {RANGE_BOUNDS.map((bound) => (
        <View key={bound} style={styles.field}>
          <Caption weight="medium" aria-hidden>
            {t(`statistics.${bound}`)}
          </Caption>
          <SelectField
            label={t(`statistics.${bound}`)}
            valueText={formatDate(range[bound], 'monthDayYear')}
            icon="calendar-outline"
            onPress={() => changeBound(bound)}
          />
        </View>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
