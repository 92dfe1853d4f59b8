/**
 * The schemas of stored records. Repositories parse every record with them before a write and
 * the import parses every row with them, so whatever is stored can be imported again.
 */
import { z } from 'zod';
import { normalizeBarcode } from './barcode';
import { DAYS_PER_WEEK, isDateInRange, SUPPORTED_DATE_RANGE } from './dates';
import {
  MAX_INGREDIENT_COUNT,
  MAX_SERVING_COUNT,
  MAX_TEXT_LENGTHS,
  NUMBER_RANGES,
  type NumberRange,
} from './limits';
import { hasValidMacroSum, mapGramNutrients } from './nutrients';
import {
  BASE_UNITS,
  FOOD_SOURCES,
  LANGUAGE_SETTINGS,
  MEALS,
  SECONDARY_NUTRIENTS,
  THEME_SETTINGS,
  UNIT_SYSTEMS,
  type Food,
  type JournalEntry,
  type Serving,
  type Settings,
  type TargetSet,
  type WeightEntry,
} from './types';

function createNumberSchema({ min, max, isMinExclusive }: NumberRange): z.ZodNumber {
  return (isMinExclusive ? z.number().gt(min) : z.number().min(min)).max(max);
}

/** Rejects U+0000, at which SQLite bindings truncate text. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .regex(/^[^\0]*$/);
}

/** Accepts null or an absent key, and yields null for both. */
function allowAbsent<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Like `allowAbsent`, and an empty string is absent too. */
function allowEmpty(schema: z.ZodType<string | null>): z.ZodType<string | null> {
  return z.preprocess((value) => (value === '' ? null : value), schema.nullable()).default(null);
}

/** For a limit that depends on another field of the record. */
function reportValueAbove(
  max: number,
  field: string,
  value: number | null,
  context: z.RefinementCtx,
): void {
  if (value === null || value <= max) return;
  context.addIssue({
    code: 'custom',
    path: [field],
    input: value,
    message: `${field} exceeds ${max}`,
  });
}

const idSchema = createTextSchema(MAX_TEXT_LENGTHS.id);
const nameSchema = createTextSchema(MAX_TEXT_LENGTHS.name).regex(/\S/);
const servingLabelSchema = createTextSchema(MAX_TEXT_LENGTHS.servingLabel);
const servingAmountSchema = createNumberSchema(NUMBER_RANGES.servingAmount);
const quantitySchema = createNumberSchema(NUMBER_RANGES.quantity);
const weightKgSchema = createNumberSchema(NUMBER_RANGES.weightKg);
const gramsPer100Schema = allowAbsent(createNumberSchema(NUMBER_RANGES.gramsPer100ml));
const macroTargetSchema = allowAbsent(createNumberSchema(NUMBER_RANGES.macroGrams));

// The largest product of a nutrient value, a serving amount and a quantity.
const MAX_ENTRY_VALUE =
  (NUMBER_RANGES.kcal100.max * NUMBER_RANGES.servingAmount.max * NUMBER_RANGES.quantity.max) / 100;
const entryValueSchema = createNumberSchema({ min: 0, max: MAX_ENTRY_VALUE });

export const localDateSchema = z.iso
  .date()
  .refine((date) => isDateInRange(date, SUPPORTED_DATE_RANGE), 'Date is outside 1900 to 2199');

const STORED_TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

function isStoredTimestamp(isoText: string): boolean {
  return isoText.length === STORED_TIMESTAMP_LENGTH && isoText.endsWith('Z');
}

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (isStoredTimestamp(text) ? text : new Date(text).toISOString()))
  .refine(isStoredTimestamp, 'Year in UTC is outside 0000 to 9999');

const nutrientsPer100Shape = {
  kcal100: allowAbsent(createNumberSchema(NUMBER_RANGES.kcal100)),
  protein100: gramsPer100Schema,
  carbs100: gramsPer100Schema,
  fat100: gramsPer100Schema,
  sugar100: gramsPer100Schema,
  fiber100: gramsPer100Schema,
  salt100: gramsPer100Schema,
};

const ingredientSchema = z.object({
  foodId: allowEmpty(idSchema),
  name: nameSchema,
  baseUnit: z.enum(BASE_UNITS),
  servingId: allowEmpty(idSchema),
  servingLabel: allowEmpty(servingLabelSchema),
  servingAmount: servingAmountSchema,
  quantity: quantitySchema,
  ...nutrientsPer100Shape,
});

const recipeSchema = z.object({
  ingredients: z.array(ingredientSchema).min(1).max(MAX_INGREDIENT_COUNT),
  portionCount: createNumberSchema(NUMBER_RANGES.recipePortionCount),
  cookedWeightGrams: allowAbsent(createNumberSchema(NUMBER_RANGES.recipeWeightGrams)),
});

const barcodeSchema = z
  .string()
  .refine((text) => normalizeBarcode(text) !== null, 'Text is not a barcode')
  .transform(normalizeBarcode);

export const MACRO_SUM_MESSAGE = 'protein100 + carbs100 + fat100 exceeds 100';

export const foodSchema = z
  .object({
    id: idSchema,
    source: z.enum(FOOD_SOURCES),
    externalCode: allowEmpty(barcodeSchema),
    name: nameSchema,
    brand: allowEmpty(createTextSchema(MAX_TEXT_LENGTHS.brand)),
    baseUnit: z.enum(BASE_UNITS),
    ...nutrientsPer100Shape,
    isFavorite: z.boolean().nullish().transform(Boolean),
    recipe: allowAbsent(recipeSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
  })
  .refine(hasValidMacroSum, MACRO_SUM_MESSAGE)
  .superRefine((food, context) => {
    const { max } = NUMBER_RANGES[`gramsPer100${food.baseUnit}`];
    for (const nutrient of SECONDARY_NUTRIENTS) {
      const field = `${nutrient}100` as const;
      reportValueAbove(max, field, food[field], context);
    }
  }) satisfies z.ZodType<Food>;

export const servingSchema = z.object({
  id: idSchema,
  foodId: idSchema,
  label: servingLabelSchema,
  amount: servingAmountSchema,
  isDefault: z.boolean(),
}) satisfies z.ZodType<Serving>;

/** The number of servings of one food. */
export const servingCountSchema = z.number().max(MAX_SERVING_COUNT);

export const entrySchema = z
  .object({
    id: idSchema,
    date: localDateSchema,
    meal: z.enum(MEALS),
    kind: z.enum(['food', 'quick']),
    foodId: allowEmpty(idSchema),
    servingId: allowEmpty(idSchema),
    quantity: quantitySchema,
    label: allowEmpty(nameSchema),
    servingLabel: allowEmpty(servingLabelSchema),
    servingAmount: allowAbsent(servingAmountSchema),
    baseUnit: allowAbsent(z.enum(BASE_UNITS)),
    kcal: entryValueSchema,
    ...mapGramNutrients(() => allowAbsent(entryValueSchema)),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .superRefine(({ kind, kcal }, context) => {
    if (kind === 'quick') reportValueAbove(NUMBER_RANGES.quickEntryKcal.max, 'kcal', kcal, context);
  }) satisfies z.ZodType<JournalEntry>;

export const weightSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  weightKg: weightKgSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<WeightEntry>;

export const targetSetSchema = z.object({
  effectiveFrom: localDateSchema,
  targetsKcal: z.array(createNumberSchema(NUMBER_RANGES.targetKcal).int()).length(DAYS_PER_WEEK),
  proteinTarget: macroTargetSchema,
  carbsTarget: macroTargetSchema,
  fatTarget: macroTargetSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<TargetSet>;

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  heightCm: allowAbsent(createNumberSchema(NUMBER_RANGES.heightCm)),
  goalWeightKg: allowAbsent(weightKgSchema),
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  onlineLookup: z.boolean(),
}) satisfies z.ZodType<Settings>;
