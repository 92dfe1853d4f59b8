import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FoodFormInput } from '../../hooks/useFoodForm';
import type { AppScreenProps } from '../../navigation/routes';
import { FormTextField } from '../ui/FormFields';
import { IconButton } from '../ui/IconButton';

type FoodEditProps = AppScreenProps<'FoodEdit'>;

/** Food Edit's barcode field, which the camera can fill. */
export function BarcodeField(): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext<FoodFormInput>();
  const navigation = useNavigation<FoodEditProps['navigation']>();
  const { scannedBarcode } = useRoute<FoodEditProps['route']>().params;

  useEffect(() => {
    if (scannedBarcode === undefined) return;
    setValue('barcode', scannedBarcode, { shouldDirty: true, shouldValidate: true });
    navigation.setParams({ scannedBarcode: undefined });
  }, [navigation, scannedBarcode, setValue]);

  return (
    <FormTextField
      name="barcode"
      nextName="kcal"
      label={t('foodEdit.barcode')}
      inputMode="numeric"
      accessory={
        <IconButton
          icon="barcode-outline"
          label={t('journal.scan')}
          variant="plain"
          onPress={() => navigation.navigate('BarcodeCapture')}
        />
      }
    />
  );
}
