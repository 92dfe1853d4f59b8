import { useState } from 'react';
import { z } from 'zod';
import { useFormatter } from '../context/PreferencesContext';
import { NUMBER_RULES, type NumberInput } from '../domain/numberRules';
import { mapMacros } from '../domain/nutrients';
import { roundHalfUp } from '../domain/rounding';
import { hasUniformKcalTarget, repeatForWeek } from '../domain/targets';
import type { Macro, Targets } from '../domain/types';
import { useFieldSchemas } from './useFieldSchemas';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

type TargetsInput = { weekdayKcal: NumberInput[] } & Record<Macro, NumberInput>;

interface TargetsForm extends ValidatedForm<TargetsInput, Targets> {
  /** While it is set, Monday's field stands for the week; the other fields keep their text. */
  isUniform: boolean;
  changeIsUniform(isUniform: boolean): void;
}

export function useTargetsForm(targets: Targets): TargetsForm {
  const { createNumberInput } = useFormatter();
  const { createOptionalNumberSchema } = useFieldSchemas();
  const [wasUniform] = useState(hasUniformKcalTarget(targets));
  const [isUniform, setIsUniform] = useState(wasUniform);
  const [hasShownWeekdays, setHasShownWeekdays] = useState(!wasUniform);

  const validatedForm = useValidatedForm<TargetsInput, Targets>(
    z
      .object({
        weekdayKcal: z
          .custom<NumberInput[]>()
          .transform((inputs) => (isUniform ? inputs.slice(0, 1).flatMap(repeatForWeek) : inputs))
          .pipe(z.array(createOptionalNumberSchema(NUMBER_RULES.targetKcal))),
        ...mapMacros(() => createOptionalNumberSchema(NUMBER_RULES.targetGrams)),
      })
      .transform((values) => ({
        targetsKcal: values.weekdayKcal.map((kcal) => roundHalfUp(kcal ?? 0)),
        proteinTarget: values.protein,
        carbsTarget: values.carbs,
        fatTarget: values.fat,
      })),
    {
      weekdayKcal: targets.targetsKcal.map((kcal) =>
        createNumberInput(kcal > 0 ? kcal : null, NUMBER_RULES.targetKcal),
      ),
      ...mapMacros((macro) =>
        createNumberInput(targets[`${macro}Target`], NUMBER_RULES.targetGrams),
      ),
    },
    isUniform !== wasUniform,
  );

  function changeIsUniform(nextIsUniform: boolean): void {
    const { getValues, setValue } = validatedForm.form;
    if (!hasShownWeekdays) setValue('weekdayKcal', repeatForWeek(getValues('weekdayKcal.0')));
    setHasShownWeekdays(true);
    setIsUniform(nextIsUniform);
  }

  return { ...validatedForm, isUniform, changeIsUniform };
}
