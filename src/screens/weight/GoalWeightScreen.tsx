import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/ui/Caption';
import { WeightInputSheet } from '../../components/weight/WeightInputSheet';
import { usePreferences } from '../../context/PreferencesContext';
import { useUpdateSettings } from '../../hooks/useStoredSettings';
import { useToast } from '../../hooks/useToast';

export function GoalWeightScreen(): ReactNode {
  const { t } = useTranslation();
  const storedGoalKg = usePreferences().settings.goalWeightKg;
  const updateSettings = useUpdateSettings();
  const { showSuccessToast } = useToast();

  async function saveGoal(goalWeightKg: number | null): Promise<boolean> {
    const { isSuccess } = await updateSettings({ goalWeightKg });
    const message = t(goalWeightKg === null ? 'weight.goal.deleted' : 'weight.goal.saved');
    if (isSuccess) showSuccessToast(message, () => updateSettings({ goalWeightKg: storedGoalKg }));
    return isSuccess;
  }

  return (
    <WeightInputSheet
      title={t('weight.goal.title')}
      fieldLabel={t('weight.goal.title')}
      initialWeightKg={storedGoalKg}
      onSave={saveGoal}
      onDelete={storedGoalKg === null ? undefined : () => saveGoal(null)}
    >
      <Caption>{t('weight.goal.explanation')}</Caption>
    </WeightInputSheet>
  );
}
