import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GramNutrient } from '../../domain/types';
import { Columns } from '../ui/Columns';
import { FormNumberField } from '../ui/FormFields';

interface NutrientFieldsProps {
  /** Each nutrient is also its field's name in the form. */
  nutrients: readonly GramNutrient[];
}

export function NutrientFields({ nutrients }: NutrientFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns minColumnWidth={92}>
      {nutrients.map((nutrient, index) => (
        <FormNumberField
          key={nutrient}
          name={nutrient}
          nextName={nutrients[index + 1]}
          label={t(`common.nutrients.${nutrient}`)}
          suffix="g"
        />
      ))}
    </Columns>
  );
}
