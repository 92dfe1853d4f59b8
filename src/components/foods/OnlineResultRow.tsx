import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { OPEN_FOOD_FACTS_WEBSITE } from '../../constants/lookup';
import { useAppTheme } from '../../context/AppThemeContext';
import { isFoodIncomplete } from '../../domain/foods';
import { useDialogs, type MenuAction } from '../../hooks/useDialogs';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useLongPressMenu } from '../../hooks/useLongPressMenu';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ProductHit } from '../../services/openFoodFacts/FoodLookup';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface OnlineResultRowProps {
  hit: ProductHit;
  /** True while the full product is being fetched. */
  isLoading: boolean;
  onOpen(): unknown;
  onUseAsTemplate(): unknown;
}

export function OnlineResultRow(props: OnlineResultRowProps): ReactNode {
  const { hit, isLoading, onOpen, onUseAsTemplate } = props;
  const { barcode, food, packageSize } = hit;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { openMenu } = useDialogs();
  const { getEnergyDensityLabel } = useFoodLabels();
  const openUrl = useOpenUrl();
  // A hit without kcal is not flagged as incomplete, because its full product usually has them.
  const energyLabel = isFoodIncomplete(food) ? null : getEnergyDensityLabel(food);
  const description = [food.brand, packageSize, energyLabel].filter(Boolean).join(' · ');

  const actions: MenuAction[] = [
    { label: t('addEntry.actions.useAsTemplate'), icon: 'copy-outline', onSelect: onUseAsTemplate },
    {
      label: t('lookup.online.showProductPage'),
      icon: 'open-outline',
      onSelect: () => openUrl(`${OPEN_FOOD_FACTS_WEBSITE}/product/${barcode}`),
    },
  ];
  const menuProps = useLongPressMenu(food.name, actions);

  return (
    <ListRow
      title={food.name}
      subtitle={description || undefined}
      icon="globe-outline"
      onPress={onOpen}
      {...menuProps}
      accessory={
        isLoading ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.text}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('lookup.online.productMenu', { name: food.name })}
            variant="plain"
            color="secondaryText"
            onPress={() => openMenu(food.name, actions)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
