import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameSlot } from '../../domain/meals';
import type { MealSlot, Nutrients, Portion } from '../../domain/types';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import { usePortionForm, type PortionFormOptions } from '../../hooks/usePortionForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { MealSlotFields } from './MealSlotFields';
import { NutrientPreview } from './NutrientPreview';
import { PortionControls } from './PortionControls';

interface AmountSheetProps extends PortionFormOptions, PropsWithChildren {
  title: string;
  subtitle: string;
  initialSlot: MealSlot;
  /** `closeSheet` closes without asking about unsaved changes. */
  renderActions(closeSheet: () => void): ReactNode;
  calculateNutrients(portion: Portion): Nutrients;
  /** Resolves to true if the entry was stored. */
  onSave(portion: Portion, slot: MealSlot): Promise<boolean>;
}

/** Takes the amount, date and meal of a new or an existing food entry. */
export function AmountSheet(props: AmountSheetProps): ReactNode {
  const { title, subtitle, initialSlot, renderActions, calculateNutrients, onSave } = props;
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const [slot, setSlot] = useState(initialSlot);
  const portionForm = usePortionForm({ ...props, hasOtherChanges: !isSameSlot(slot, initialSlot) });
  const { portion, submitForm, allowLeaving } = portionForm;

  function returnToJournal({ date }: MealSlot): void {
    allowLeaving();
    openJournal(date);
  }

  async function saveEntry(validPortion: Portion): Promise<void> {
    if (await onSave(validPortion, slot)) returnToJournal(slot);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      actions={renderActions(() => returnToJournal(initialSlot))}
      footer={<Button label={t('common.save')} onPress={() => submitForm(saveEntry)} />}
    >
      <NutrientPreview nutrients={portion && calculateNutrients(portion)} />
      <PortionControls portionForm={portionForm} />
      {props.children}
      <MealSlotFields slot={slot} onChange={setSlot} />
    </Sheet>
  );
}
