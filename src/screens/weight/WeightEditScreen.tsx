import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/ui/DateField';
import { WeightInputSheet } from '../../components/weight/WeightInputSheet';
import { useWeightMutations } from '../../hooks/useWeightMutations';
import { useWeightAsOf } from '../../hooks/useWeightQueries';
import type { AppScreenProps } from '../../navigation/routes';

export function WeightEditScreen({ route }: AppScreenProps<'WeightEdit'>): ReactNode {
  const { date: initialDate, editedWeight } = route.params;
  const { t } = useTranslation();
  const { saveWeight, removeWeight } = useWeightMutations();
  const [date, setDate] = useState(initialDate);
  const lastWeight = useWeightAsOf(initialDate);
  const initialWeight = editedWeight ?? lastWeight;
  if (initialWeight === undefined) return null;

  return (
    <WeightInputSheet
      title={t(editedWeight ? 'weight.edit' : 'weight.add')}
      fieldLabel={t('weight.title')}
      initialWeightKg={initialWeight?.weightKg ?? null}
      hasOtherChanges={date !== initialDate}
      onSave={(weightKg) => saveWeight({ date, weightKg, editedWeight })}
      onDelete={editedWeight && (() => removeWeight(editedWeight))}
    >
      <DateField label={t('common.date')} date={date} onChange={setDate} />
    </WeightInputSheet>
  );
}
