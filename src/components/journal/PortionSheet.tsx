import type { ReactNode } from 'react';
import { calculateEntryNutrients } from '../../domain/nutrients';
import type { NutrientsPer100, Portion } from '../../domain/types';
import { usePortionForm, type PortionFormOptions } from '../../hooks/usePortionForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { NutrientPreview } from './NutrientPreview';
import { PortionControls } from './PortionControls';

interface PortionSheetProps extends PortionFormOptions {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  nutrientsPer100: NutrientsPer100;
  confirmLabel: string;
  onResult(portion: Portion): unknown;
}

/** Takes an amount of a food without a date or a meal. The caller closes it in `onResult`. */
export function PortionSheet(props: PortionSheetProps): ReactNode {
  const { title, subtitle, actions, nutrientsPer100, confirmLabel, onResult } = props;
  const portionForm = usePortionForm(props);
  const { portion, submitForm, allowLeaving } = portionForm;
  const nutrients =
    portion && calculateEntryNutrients(nutrientsPer100, portion.servingAmount, portion.quantity);

  function confirmPortion(validPortion: Portion): unknown {
    allowLeaving();
    return onResult(validPortion);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      actions={actions}
      footer={<Button label={confirmLabel} onPress={() => submitForm(confirmPortion)} />}
    >
      <NutrientPreview nutrients={nutrients} />
      <PortionControls portionForm={portionForm} />
    </Sheet>
  );
}
