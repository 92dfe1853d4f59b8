import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter, usePreferences } from '../../context/PreferencesContext';
import { isFoodIncomplete } from '../../domain/foods';
import { calculateEntryNutrients } from '../../domain/nutrients';
import type { Food } from '../../domain/types';
import { getReferenceAmount } from '../../domain/units';
import type { MenuAction } from '../../hooks/useDialogs';
import { NutrientPreview } from '../journal/NutrientPreview';
import { SecondaryNutrients } from '../journal/SecondaryNutrients';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface FoodDetailsSheetProps {
  food: Food;
  actions: readonly MenuAction[];
  onResult(action: MenuAction): void;
}

/** The food's nutrients above its actions. */
export function FoodDetailsSheet({ food, actions, onResult }: FoodDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const amount = getReferenceAmount(food.baseUnit, usePreferences().settings.unitSystem);
  const nutrients = calculateEntryNutrients(food, amount, 1);
  const subtitleParts = [
    food.brand,
    t(`entry.sources.${food.source}`),
    t('foods.perAmount', { amount: formatAmount(amount, food.baseUnit) }),
  ];

  return (
    <Sheet title={food.name} subtitle={subtitleParts.filter(Boolean).join(' · ')}>
      {isFoodIncomplete(food) ? (
        <Notice tone="warning" message={t('foodEdit.incompleteNotice')} />
      ) : (
        <>
          <NutrientPreview nutrients={nutrients} />
          <SecondaryNutrients nutrients={nutrients} />
          <Divider />
        </>
      )}
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            color={action.isDestructive ? 'error' : 'text'}
            onPress={() => onResult(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
