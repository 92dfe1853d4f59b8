import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ingredient } from '../../domain/types';
import { useAppNavigation } from '../../navigation/routes';
import { FieldError } from '../ui/FieldError';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { IngredientRow } from './IngredientRow';

interface IngredientListProps {
  ingredients: readonly Ingredient[];
  errorMessage: string | undefined;
  onChange(ingredients: Ingredient[]): void;
}

export function IngredientList({
  ingredients,
  errorMessage,
  onChange,
}: IngredientListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function replaceIngredient(index: number, replacements: Ingredient[]): void {
    onChange([...ingredients.slice(0, index), ...replacements, ...ingredients.slice(index + 1)]);
  }

  return (
    <>
      <SectionLabel title={t('recipe.ingredients')} />
      <RowGroup>
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={index}
            ingredient={ingredient}
            onChange={(changedIngredient) => replaceIngredient(index, [changedIngredient])}
            onRemove={() => replaceIngredient(index, [])}
          />
        ))}
        <ListRow
          icon="add"
          title={t('recipe.addIngredient')}
          onPress={() => navigation.navigate('IngredientSearch')}
        />
      </RowGroup>
      <FieldError message={errorMessage} />
    </>
  );
}
