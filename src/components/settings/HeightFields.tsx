import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { Columns } from '../ui/Columns';
import { FormNumberField } from '../ui/FormFields';

/** For the one large field of a sheet or a question, whose title already names it. */
export const MAIN_FIELD_PROPS = { variant: 'title', isLabelHidden: true, autoFocus: true } as const;

/** The fields of a form whose schema and values come from `useHeightFormat`. */
export function HeightFields(): ReactNode {
  const { t } = useTranslation();
  const { settings } = usePreferences();
  if (settings.unitSystem === 'metric') {
    return (
      <FormNumberField
        {...MAIN_FIELD_PROPS}
        name="heightCm"
        label={t('settings.height.title')}
        suffix="cm"
      />
    );
  }
  return (
    <Columns>
      <FormNumberField
        {...MAIN_FIELD_PROPS}
        name="feet"
        nextName="inches"
        inputMode="numeric"
        label={t('settings.height.feet')}
        suffix="ft"
      />
      <FormNumberField
        {...MAIN_FIELD_PROPS}
        name="inches"
        autoFocus={false}
        label={t('settings.height.inches')}
        suffix="in"
      />
    </Columns>
  );
}
