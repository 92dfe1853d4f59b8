import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePreferences } from '../context/PreferencesContext';
import {
  HEIGHT_FRACTION_DIGITS,
  parseFeetAndInches,
  splitIntoFeetAndInches,
  WHOLE_INCH_HEIGHT_RANGE,
} from '../domain/height';
import { EMPTY_NUMBER_INPUT, NUMBER_RULES, type NumberInput } from '../domain/numberRules';
import { useFieldSchemas } from './useFieldSchemas';

/** The form values of `HeightFields`. */
type HeightInput = Record<'heightCm' | 'feet' | 'inches', NumberInput>;

interface HeightFormat {
  /** For example "178 cm" or "5 ft 10 in". */
  formatHeight(heightCm: number): string;
  createHeightInput(heightCm: number | null): HeightInput;
  /** Unchanged fields yield `initialHeightCm` itself, not the value of their rounded text. */
  createHeightSchema(initialHeightCm: number | null): z.ZodType<{ heightCm: number }, HeightInput>;
}

/** Shows and parses a height in the current unit system. */
export function useHeightFormat(): HeightFormat {
  const { t } = useTranslation();
  const { settings, formatter } = usePreferences();
  const { createNumberSchema } = useFieldSchemas();
  const isMetric = settings.unitSystem === 'metric';

  function formatLength(value: number): string {
    return formatter.formatNumber(value, HEIGHT_FRACTION_DIGITS);
  }

  function formatHeight(heightCm: number): string {
    if (isMetric) return `${formatLength(heightCm)} cm`;
    const { feet, inches } = splitIntoFeetAndInches(heightCm);
    return `${formatLength(feet)} ft ${formatLength(inches)} in`;
  }

  function createHeightInput(heightCm: number | null): HeightInput {
    if (heightCm === null) {
      return { heightCm: EMPTY_NUMBER_INPUT, feet: EMPTY_NUMBER_INPUT, inches: EMPTY_NUMBER_INPUT };
    }
    const { feet, inches } = splitIntoFeetAndInches(heightCm);
    return {
      heightCm: formatter.createNumberInput(heightCm, NUMBER_RULES.heightCm),
      feet: { text: formatLength(feet), prefill: null },
      inches: { text: formatLength(inches), prefill: null },
    };
  }

  function createImperialSchema(
    initialHeightCm: number | null,
  ): z.ZodType<{ heightCm: number }, HeightInput> {
    const initialInput = createHeightInput(initialHeightCm);
    return z.custom<HeightInput>().transform(({ feet, inches }, context) => {
      const isUnchanged =
        feet.text === initialInput.feet.text && inches.text === initialInput.inches.text;
      const heightCm = isUnchanged ? initialHeightCm : parseFeetAndInches(feet.text, inches.text);
      if (heightCm !== null) return { heightCm };
      const message = t('settings.height.imperialRange', {
        min: formatHeight(WHOLE_INCH_HEIGHT_RANGE.min),
        max: formatHeight(WHOLE_INCH_HEIGHT_RANGE.max),
      });
      context.addIssue({ code: 'custom', path: ['feet'], message });
      return z.NEVER;
    });
  }

  return {
    formatHeight,
    createHeightInput,
    createHeightSchema: (initialHeightCm) =>
      isMetric
        ? z.object({
            heightCm: createNumberSchema(NUMBER_RULES.heightCm),
            feet: z.custom<NumberInput>(),
            inches: z.custom<NumberInput>(),
          })
        : createImperialSchema(initialHeightCm),
  };
}
