import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodSearch } from '../../components/foods/FoodSearch';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Screen } from '../../components/ui/Screen';
import type { AppScreenProps, FoodDestination } from '../../navigation/routes';

const DESTINATION: FoodDestination = { kind: 'recipe' };

export function IngredientSearchScreen({
  navigation,
}: AppScreenProps<'IngredientSearch'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('recipe.addIngredient')}
      action={
        <HeaderButton
          icon="barcode-outline"
          label={t('journal.scan')}
          onPress={() => navigation.navigate('Scanner', { destination: DESTINATION })}
        />
      }
    >
      <FoodSearch destination={DESTINATION} />
    </Screen>
  );
}
