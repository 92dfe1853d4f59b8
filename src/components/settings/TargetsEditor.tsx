import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { getWeekRange, listDates } from '../../domain/dates';
import { MACROS, type Targets } from '../../domain/types';
import { useSaveTargets } from '../../hooks/useTargets';
import { useTargetsForm } from '../../hooks/useTargetsForm';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/routes';
import { NutrientFields } from '../foods/NutrientFields';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FormNumberField } from '../ui/FormFields';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { SwitchRow } from '../ui/SwitchRow';
import { ProposalRow } from './ProposalRow';

interface TargetsEditorProps extends PropsWithChildren {
  initialTargets: Targets;
}

export function TargetsEditor({ initialTargets, children }: TargetsEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { goBack } = useAppNavigation();
  const { showSuccessToast } = useToast();
  const saveTargets = useSaveTargets();
  const { form, isUniform, changeIsUniform, submitForm, allowLeaving } =
    useTargetsForm(initialTargets);
  const weekdayNames = listDates(getWeekRange(useToday())).map((date) =>
    formatDate(date, 'weekday'),
  );
  const fieldLabels = isUniform ? [t('targets.everyDay')] : weekdayNames;

  async function storeTargets(targets: Targets): Promise<void> {
    if (!(await saveTargets(targets)).isSuccess) return;
    showSuccessToast(t('targets.saved'));
    allowLeaving();
    goBack();
  }

  return (
    <ScreenBody
      footer={<Button label={t('targets.save')} onPress={() => submitForm(storeTargets)} />}
    >
      <RowGroup>
        <ProposalRow />
      </RowGroup>
      <FormProvider {...form}>
        <Card title={t('targets.calories')}>
          <SwitchRow
            title={t('targets.sameForAllDays')}
            isOn={isUniform}
            onChange={changeIsUniform}
          />
          <Columns minColumnWidth={120}>
            {fieldLabels.map((label, index) => (
              <FormNumberField
                key={index}
                name={`weekdayKcal.${index}`}
                nextName={index + 1 < fieldLabels.length ? `weekdayKcal.${index + 1}` : 'protein'}
                label={label}
                placeholder="0"
                suffix="kcal"
              />
            ))}
          </Columns>
          <Caption>{t('targets.caloriesHint')}</Caption>
        </Card>
        <Card title={t('targets.macros')}>
          <NutrientFields nutrients={MACROS} />
          <Caption>{t('targets.macrosHint')}</Caption>
        </Card>
      </FormProvider>
      {children}
    </ScreenBody>
  );
}
