import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FoodIdentityCard } from '../../components/foods/FoodIdentityCard';
import { FoodNutrientsCard } from '../../components/foods/FoodNutrientsCard';
import { FoodServingsCard } from '../../components/foods/FoodServingsCard';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import type { FoodWithServings } from '../../domain/types';
import { useFoodForm } from '../../hooks/useFoodForm';
import { useSaveFood } from '../../hooks/useFoods';
import { useOpenFood } from '../../hooks/useOpenFood';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/routes';
import { DuplicateBarcodeError } from '../../services/journal/foodWrites';

export function FoodEditScreen({ navigation, route }: AppScreenProps<'FoodEdit'>): ReactNode {
  const { mode, destination } = route.params;
  const { t } = useTranslation();
  const { showSuccessToast } = useToast();
  const saveFood = useSaveFood();
  const openFood = useOpenFood();
  const foodForm = useFoodForm(route.params, destination !== undefined);
  const { form, baseUnit, submitForm } = foodForm;

  async function storeFood(food: FoodWithServings): Promise<void> {
    const result = await saveFood(food);
    if (result.isSuccess) {
      foodForm.allowLeaving();
      navigation.goBack();
      if (destination) openFood(result.value, destination);
      else showSuccessToast(t('foodEdit.saved', { name: food.name }));
    } else if (result.error instanceof DuplicateBarcodeError) {
      const message = t('foodEdit.duplicateBarcode', { name: result.error.existingFood.name });
      form.setError('barcode', { message }, { shouldFocus: true });
    }
  }

  return (
    <Screen title={t(mode === 'edit' ? 'foodEdit.editTitle' : 'foodEdit.createTitle')}>
      <ScreenBody
        footer={<Button label={t('foodEdit.save')} onPress={() => submitForm(storeFood)} />}
      >
        <FormProvider {...form}>
          {foodForm.isSourceIncomplete && (
            <Notice tone="warning" message={t('foodEdit.incompleteNotice')} />
          )}
          <FoodIdentityCard />
          <FoodNutrientsCard baseUnit={baseUnit} onBaseUnitChange={foodForm.changeBaseUnit} />
          <FoodServingsCard baseUnit={baseUnit} />
        </FormProvider>
      </ScreenBody>
    </Screen>
  );
}
