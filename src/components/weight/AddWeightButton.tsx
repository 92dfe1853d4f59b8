import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../domain/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';

interface AddWeightButtonProps {
  date: LocalDate;
}

export function AddWeightButton({ date }: AddWeightButtonProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Button
      label={t('weight.addButton')}
      aria-label={t('weight.add')}
      icon="add"
      size="compact"
      onPress={() => navigate('WeightEdit', { date })}
    />
  );
}
