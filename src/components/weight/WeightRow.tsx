import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLongPressMenu } from '../../hooks/useLongPressMenu';
import { useWeightMutations } from '../../hooks/useWeightMutations';
import { useAppNavigation } from '../../navigation/routes';
import type { WeightListItem } from '../../services/weight/weightReads';
import { ListRow } from '../ui/ListRow';
import { SwipeToDelete } from './SwipeToDelete';

export function WeightRow({ weight, previousWeight }: WeightListItem): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue, formatWeightChange, weightUnit } = useFormatter();
  const { navigate } = useAppNavigation();
  const { removeWeight } = useWeightMutations();
  const dateLabel = useDateLabels().getDateLabel(weight.date);
  const label = `${dateLabel}, ${formatWeight(weight.weightKg)}`;
  const change = previousWeight && formatWeightChange(previousWeight.weightKg, weight.weightKg);
  const deleteWeight = (): Promise<boolean> => removeWeight(weight);
  const menuProps = useLongPressMenu(label, [
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: deleteWeight,
    },
  ]);

  return (
    <SwipeToDelete onDelete={deleteWeight}>
      <ListRow
        title={dateLabel}
        detail={change ?? undefined}
        measurement={{ value: formatWeightValue(weight.weightKg), unit: weightUnit }}
        aria-label={change ? t('weight.rowWithChange', { label, change }) : label}
        onPress={() => navigate('WeightEdit', { date: weight.date, editedWeight: weight })}
        {...menuProps}
      />
    </SwipeToDelete>
  );
}
