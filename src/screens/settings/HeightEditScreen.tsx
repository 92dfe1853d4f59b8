import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HeightFields } from '../../components/settings/HeightFields';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { useHeightFormat } from '../../hooks/useHeightFormat';
import { useUpdateSettings } from '../../hooks/useStoredSettings';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { AppScreenProps } from '../../navigation/routes';

export function HeightEditScreen({ navigation, route }: AppScreenProps<'HeightEdit'>): ReactNode {
  const { initialHeightCm } = route.params;
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { createHeightInput, createHeightSchema } = useHeightFormat();
  const { form, submitForm, allowLeaving } = useValidatedForm(
    createHeightSchema(initialHeightCm),
    createHeightInput(initialHeightCm),
  );

  async function storeHeight(heightCm: number | null): Promise<void> {
    if (!(await updateSettings({ heightCm })).isSuccess) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('settings.height.title')}
      subtitle={t('settings.height.purpose')}
      hasAutoFocus
      actions={
        initialHeightCm !== null && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('settings.height.remove')}
            onPress={() => storeHeight(null)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          onPress={() => submitForm(({ heightCm }) => storeHeight(heightCm))}
        />
      }
    >
      <FormProvider {...form}>
        <HeightFields />
      </FormProvider>
    </Sheet>
  );
}
