import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FoodWithServings, Ingredient } from '../../domain/types';
import type { FoodFormSource } from '../../hooks/useFoodForm';
import { useSaveFood } from '../../hooks/useFoods';
import { useRecipeForm } from '../../hooks/useRecipeForm';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormFields';
import { ScreenBody } from '../ui/ScreenBody';
import { IngredientList } from './IngredientList';
import { RecipeEnergyTiles } from './RecipeEnergyTiles';
import { RecipePortionCard } from './RecipePortionCard';
import { RecipeYieldCard } from './RecipeYieldCard';

interface RecipeEditorProps extends PropsWithChildren {
  source: FoodFormSource;
  initialIngredients: Ingredient[];
  /** Each new value is appended to the ingredients. */
  addedIngredient: Ingredient | undefined;
}

export function RecipeEditor(props: RecipeEditorProps): ReactNode {
  const { source, initialIngredients, addedIngredient, children } = props;
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { showSuccessToast } = useToast();
  const saveFood = useSaveFood();
  const recipeForm = useRecipeForm(source, initialIngredients);
  const { form, ingredients, setIngredients, previewRecipe, submitForm } = recipeForm;

  const appendIngredient = useEffectEvent((ingredient: Ingredient) =>
    setIngredients([...ingredients, ingredient]),
  );
  useEffect(() => {
    if (addedIngredient) appendIngredient(addedIngredient);
  }, [addedIngredient]);

  async function storeRecipe(food: FoodWithServings): Promise<void> {
    if (!(await saveFood(food)).isSuccess) return;
    showSuccessToast(t('foodEdit.saved', { name: food.name }));
    recipeForm.allowLeaving();
    goBack();
  }

  return (
    <ScreenBody
      footer={<Button label={t('recipe.save')} onPress={() => submitForm(storeRecipe)} />}
    >
      {children}
      <FormProvider {...form}>
        <Card>
          <FormTextField
            name="name"
            label={t('foodEdit.name')}
            placeholder={t('recipe.namePlaceholder')}
          />
        </Card>
        <RecipeEnergyTiles recipe={previewRecipe} />
        <IngredientList
          ingredients={ingredients}
          errorMessage={recipeForm.ingredientsError}
          onChange={setIngredients}
        />
        <RecipeYieldCard ingredients={ingredients} />
      </FormProvider>
      {previewRecipe && <RecipePortionCard recipe={previewRecipe} />}
    </ScreenBody>
  );
}
