import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isFoodIncomplete } from '../../domain/foods';
import { getDefaultPortion } from '../../domain/portions';
import type { FoodWithServings, Portion } from '../../domain/types';
import type { MenuAction } from '../../hooks/useDialogs';
import { useLongPressMenu } from '../../hooks/useLongPressMenu';
import { usePortionLabel } from '../../hooks/usePortionLabel';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { getFoodIcon } from './foodIcon';

interface FoodRowProps {
  food: FoodWithServings;
  /** The amount that the row shows. Defaults to the food's default portion. */
  portion?: Portion;
  /** Shown instead of the amount. */
  warning?: string;
  /** Defaults to the icon of the food's category or source. */
  icon?: IconName;
  /** Offered on a long press and to screen readers. */
  actions: readonly MenuAction[];
  onPress(): unknown;
  /** Shows the round add button. It receives the portion that the row shows. */
  onAdd?(portion: Portion): unknown;
  /** Shows a check in the add button. */
  isAdded?: boolean;
  /** A control at the end of a row without `onAdd`. */
  accessory?: ReactNode;
}

export function FoodRow(props: FoodRowProps): ReactNode {
  const { food, portion = getDefaultPortion(food), icon = getFoodIcon(food) } = props;
  const { warning, actions, onPress, onAdd, isAdded, accessory } = props;
  const { t } = useTranslation();
  const getPortionLabel = usePortionLabel();
  const menuProps = useLongPressMenu(food.name, actions);
  const addButton = onAdd && (
    <IconButton
      icon={isAdded ? 'checkmark' : 'add'}
      variant={isAdded ? 'primary' : 'secondary'}
      label={t(isAdded ? 'addEntry.addFoodAgain' : 'addEntry.addFood', { name: food.name })}
      onPress={() => onAdd(portion)}
    />
  );

  return (
    <ListRow
      icon={icon}
      title={food.name}
      subtitle={warning ?? getPortionLabel(food, portion)}
      subtitleColor={warning || isFoodIncomplete(food) ? 'warning' : undefined}
      onPress={onPress}
      accessory={addButton ?? accessory}
      {...menuProps}
    />
  );
}
