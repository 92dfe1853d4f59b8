import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type FoodDestination } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface CreateFoodRowProps {
  /** Prefills the new food's name. */
  name: string;
  /** Without it, saving returns to the current screen. */
  destination?: FoodDestination;
}

export function CreateFoodRow({ name, destination }: CreateFoodRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title={t('addEntry.createFood')}
        subtitle={name === '' ? t('addEntry.createFoodHint') : t('addEntry.quoted', { text: name })}
        trailingIcon="chevron-forward"
        onPress={() => navigation.navigate('FoodEdit', { mode: 'create', name, destination })}
      />
    </RowGroup>
  );
}
