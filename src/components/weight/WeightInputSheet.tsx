import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePreferences } from '../../context/PreferencesContext';
import { getBodyWeightRule } from '../../domain/numberRules';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { FormNumberField } from '../ui/FormFields';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

/** The sheet closes when `onSave` or `onDelete` resolves to true. */
interface WeightInputSheetProps extends PropsWithChildren {
  title: string;
  fieldLabel: string;
  initialWeightKg: number | null;
  /** Reports unsaved changes in `children`, which follow the weight field. */
  hasOtherChanges?: boolean;
  onSave(weightKg: number): Promise<boolean>;
  onDelete?(): Promise<boolean>;
}

/** Takes one body weight. The field opens focused and selected, so typing replaces its value. */
export function WeightInputSheet(props: WeightInputSheetProps): ReactNode {
  const { title, fieldLabel, initialWeightKg, onSave, onDelete, children } = props;
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { settings, formatter } = usePreferences();
  const { createNumberSchema } = useFieldSchemas();
  const rule = getBodyWeightRule(settings.unitSystem);
  const { form, submitForm, allowLeaving } = useValidatedForm(
    z.object({ weightKg: createNumberSchema(rule) }),
    { weightKg: formatter.createWeightInput(initialWeightKg) },
    props.hasOtherChanges,
  );

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (!(await write)) return;
    allowLeaving();
    goBack();
  }

  function submitWeight(): Promise<void> {
    return submitForm(({ weightKg }) => closeAfterWrite(onSave(weightKg)));
  }

  return (
    <Sheet
      title={title}
      hasAutoFocus
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('common.delete')}
            onPress={() => closeAfterWrite(onDelete())}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={submitWeight} />}
    >
      <FormProvider {...form}>
        <FormNumberField
          name="weightKg"
          label={fieldLabel}
          isLabelHidden
          variant="title"
          suffix={formatter.weightUnit}
          autoFocus
        />
      </FormProvider>
      {children}
    </Sheet>
  );
}
