import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FormTextField } from '../ui/FormFields';

export function FoodIdentityCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField name="name" nextName="brand" label={t('foodEdit.name')} />
      <Columns minColumnWidth={150}>
        <FormTextField name="brand" nextName="barcode" label={t('foodEdit.brand')} />
        <FormTextField
          name="barcode"
          nextName="kcal"
          label={t('foodEdit.barcode')}
          inputMode="numeric"
        />
      </Columns>
    </Card>
  );
}
