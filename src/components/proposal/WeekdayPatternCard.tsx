import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { groupByKey } from '../../domain/collections';
import { getWeekdayIndex, getWeekRange, listDates } from '../../domain/dates';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface WeekdayPatternCardProps {
  targetsKcal: readonly number[];
  isKept: boolean;
  onChange(isKept: boolean): void;
}

/** While the pattern is kept, it lists each proposed target with the weekdays that have it. */
export function WeekdayPatternCard(props: WeekdayPatternCardProps): ReactNode {
  const { targetsKcal, isKept, onChange } = props;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const weekDates = listDates(getWeekRange(useToday()));
  const datesByKcal = groupByKey(weekDates, (date) => targetsKcal[getWeekdayIndex(date)] ?? 0);
  return (
    <RowGroup>
      <SwitchRow title={t('proposal.result.keepPattern')} isOn={isKept} onChange={onChange} />
      {isKept &&
        [...datesByKcal].map(([kcal, dates]) => (
          <ListRow
            key={kcal}
            title={dates.map((date) => formatDate(date, 'weekdayShort')).join(', ')}
            color="secondaryText"
            measurement={{ value: formatNumber(kcal), unit: 'kcal' }}
          />
        ))}
    </RowGroup>
  );
}
