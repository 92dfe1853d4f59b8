import type { ReactNode } from 'react';
import { SECONDARY_NUTRIENTS, type GramNutrient } from '../../domain/types';
import { NutrientAmounts } from './NutrientAmounts';

interface SecondaryNutrientsProps {
  nutrients: Record<GramNutrient, number | null>;
}

/** Sugar, fiber and salt side by side. */
export function SecondaryNutrients({ nutrients }: SecondaryNutrientsProps): ReactNode {
  return <NutrientAmounts names={SECONDARY_NUTRIENTS} nutrients={nutrients} />;
}
