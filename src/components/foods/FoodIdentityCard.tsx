import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FoodFormInput } from '../../hooks/useFoodForm';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FormTextField } from '../ui/FormFields';
import { BarcodeField } from './BarcodeField';

// Fits 13 digits beside the scan button.
const MIN_COLUMN_WIDTH = 190;

export function FoodIdentityCard(): ReactNode {
  const { t } = useTranslation();
  const { defaultValues } = useFormState<FoodFormInput>();
  return (
    <Card>
      <FormTextField
        name="name"
        nextName="brand"
        label={t('foodEdit.name')}
        autoFocus={!defaultValues?.name}
      />
      <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
        <FormTextField name="brand" nextName="barcode" label={t('foodEdit.brand')} />
        <BarcodeField />
      </Columns>
    </Card>
  );
}
