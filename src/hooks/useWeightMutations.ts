import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import type { WeightEntry } from '../domain/types';
import * as weightWrites from '../services/weight/weightWrites';
import { useDateLabels } from './useDateLabels';
import { useDialogs } from './useDialogs';
import { useStoreMutation } from './useStoreMutation';
import { useToast } from './useToast';

/** Each mutation reports its outcome in a toast, with Undo, and resolves to true if it stored. */
interface WeightMutations {
  /** Asks before it replaces another weight on the draft's date. */
  saveWeight(draft: weightWrites.WeightDraft): Promise<boolean>;
  removeWeight(weight: WeightEntry): Promise<boolean>;
}

function isDuplicateDateError(error: unknown): error is weightWrites.DuplicateWeightDateError {
  return error instanceof weightWrites.DuplicateWeightDateError;
}

export function useWeightMutations(): WeightMutations {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { getCalendarLabel } = useDateLabels();
  const { requestConfirmation } = useDialogs();
  const { showSuccessToast } = useToast();
  const replaceWeights = useStoreMutation(weightWrites.replaceWeights, { tables: ['weights'] });
  const storeDraft = useStoreMutation(weightWrites.saveWeight, {
    tables: ['weights'],
    isHandledError: isDuplicateDateError,
  });

  function announceWrite(message: string, replacement: weightWrites.WeightReplacement): void {
    const { removedWeights, addedWeights } = replacement;
    showSuccessToast(message, () =>
      replaceWeights({ removedWeights: addedWeights, addedWeights: removedWeights }),
    );
  }

  function confirmReplacement(existingWeight: WeightEntry, weightKg: number): Promise<boolean> {
    return requestConfirmation({
      title: t('weight.replace.title'),
      message: t('weight.replace.message', {
        date: getCalendarLabel(existingWeight.date),
        existingWeight: formatWeight(existingWeight.weightKg),
        newWeight: formatWeight(weightKg),
      }),
      confirmLabel: t('weight.replace.confirm'),
    });
  }

  async function saveWeight(draft: weightWrites.WeightDraft): Promise<boolean> {
    const result = await storeDraft(draft);
    if (result.isSuccess) {
      announceWrite(t('weight.saved'), result.value);
      return true;
    }
    if (!isDuplicateDateError(result.error)) return false;
    const isConfirmed = await confirmReplacement(result.error.existingWeight, draft.weightKg);
    return isConfirmed && saveWeight({ ...draft, canReplace: true });
  }

  async function removeWeight(weight: WeightEntry): Promise<boolean> {
    const replacement = { removedWeights: [weight], addedWeights: [] };
    const { isSuccess } = await replaceWeights(replacement);
    if (isSuccess) announceWrite(t('weight.deleted'), replacement);
    return isSuccess;
  }

  return { saveWeight, removeWeight };
}
