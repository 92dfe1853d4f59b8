import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../context/PreferencesContext';
import { SECONDARY_NUTRIENTS, type Nutrients } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Columns } from '../ui/Columns';

interface SecondaryNutrientsProps {
  nutrients: Nutrients;
}

/** Sugar, fiber and salt side by side. */
export function SecondaryNutrients({ nutrients }: SecondaryNutrientsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNutrient } = useFormatter();
  return (
    <Columns minColumnWidth={80}>
      {SECONDARY_NUTRIENTS.map((nutrient) => {
        const label = t(`common.nutrients.${nutrient}`);
        const amount = formatNutrient(nutrients[nutrient], nutrient);
        return (
          <View key={nutrient} accessible role="group" aria-label={`${label} ${amount}`}>
            <AppText variant="heading" align="center">
              {amount}
            </AppText>
            <Caption align="center">{label}</Caption>
          </View>
        );
      })}
    </Columns>
  );
}
