import { useTranslation } from 'react-i18next';
import type { FoodWithServings } from '../domain/types';
import { useAppNavigation, type FoodDestination } from '../navigation/routes';
import type { ProductHit } from '../services/openFoodFacts/FoodLookup';
import { useBarcodeResolver } from './useBarcodeResolver';
import { useDialogs, type MenuAction } from './useDialogs';

interface ProductSelection {
  pendingBarcode: string | null;
  /** Fetches the full product of `hit` for `onFound`. A failure opens a menu of next steps. */
  selectProduct(hit: ProductHit, onFound: (food: FoodWithServings) => void): Promise<void>;
}

export function useProductSelection(destination: FoodDestination): ProductSelection {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openMenu } = useDialogs();
  const { pendingBarcode, startLookup } = useBarcodeResolver();

  async function selectProduct(
    hit: ProductHit,
    onFound: (food: FoodWithServings) => void,
  ): Promise<void> {
    const { barcode, food } = hit;
    const resolution = await startLookup(barcode);
    if (resolution === null) return;
    if (resolution.status === 'found') return onFound(resolution.food);

    const retryAction: MenuAction = {
      label: t('common.retry'),
      icon: 'refresh-outline',
      onSelect: () => selectProduct(hit, onFound),
    };
    const createAction: MenuAction = {
      label: t('lookup.createFood'),
      icon: 'add',
      onSelect: () =>
        navigation.navigate('FoodEdit', { mode: 'create', name: food.name, barcode, destination }),
    };
    await openMenu(
      t(`lookup.failures.${resolution.status}`),
      resolution.status === 'miss' ? [createAction] : [retryAction, createAction],
    );
  }

  return { pendingBarcode, selectProduct };
}
