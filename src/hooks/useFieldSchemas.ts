import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatter } from '../context/PreferencesContext';
import {
  getFieldRange,
  resolveNumberInput,
  type NumberInput,
  type NumberRule,
} from '../domain/numberRules';

/** Builds form schemas whose error messages are in the app language. */
interface FieldSchemas {
  /** States the values that `rule` allows. */
  getRangeMessage(rule: NumberRule): string;
  createNumberSchema(rule: NumberRule): z.ZodType<number, NumberInput>;
  /** An empty field yields null. */
  createOptionalNumberSchema(rule: NumberRule): z.ZodType<number | null, NumberInput>;
  createNameSchema(maxLength: number): z.ZodType<string, string>;
  /** An empty field yields null. */
  createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string>;
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  function getRangeMessage(rule: NumberRule): string {
    const { min, max, isMinExclusive } = getFieldRange(rule);
    return t(isMinExclusive ? 'common.validation.rangeAboveMin' : 'common.validation.range', {
      min: formatNumber(min, rule.fractionDigits),
      max: formatNumber(max, rule.fractionDigits),
    });
  }

  function createOptionalNumberSchema(rule: NumberRule): z.ZodType<number | null, NumberInput> {
    return z
      .custom<NumberInput>()
      .refine((input) => input.text.trim() === '' || resolveNumberInput(input, rule) !== null, {
        error: () => getRangeMessage(rule),
      })
      .transform((input) => resolveNumberInput(input, rule));
  }

  function createTextSchema(maxLength: number): z.ZodString {
    return z.string().trim().max(maxLength, t('common.validation.maxLength', { maxLength }));
  }

  return {
    getRangeMessage,
    createOptionalNumberSchema,
    createNumberSchema: (rule) =>
      createOptionalNumberSchema(rule).pipe(z.number({ error: () => getRangeMessage(rule) })),
    createNameSchema: (maxLength) =>
      createTextSchema(maxLength).min(1, t('common.validation.requiredName')),
    createOptionalTextSchema: (maxLength) =>
      createTextSchema(maxLength).transform((text) => text || null),
  };
}
