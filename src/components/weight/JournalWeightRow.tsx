import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import type { LocalDate } from '../../domain/types';
import { useWeightOnDate } from '../../hooks/useWeightQueries';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface JournalWeightRowProps {
  date: LocalDate;
}

/** Shows the weight of `date` and edits it, or adds it if there is none. */
export function JournalWeightRow({ date }: JournalWeightRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeightValue, weightUnit } = useFormatter();
  const { navigate } = useAppNavigation();
  const weight = useWeightOnDate(date);
  if (weight === undefined) return null;

  return (
    <RowGroup>
      {weight ? (
        <ListRow
          icon="scale-outline"
          title={t('weight.journalRow')}
          measurement={{ value: formatWeightValue(weight.weightKg), unit: weightUnit }}
          onPress={() => navigate('WeightEdit', { date: weight.date, editedWeight: weight })}
        />
      ) : (
        <ListRow
          icon="scale-outline"
          title={t('weight.add')}
          trailingIcon="chevron-forward"
          onPress={() => navigate('WeightEdit', { date })}
        />
      )}
    </RowGroup>
  );
}
