/** A calendar date in the device's local time, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** An instant in ISO 8601, in UTC with milliseconds, so that string order is time order. */
export type Timestamp = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const BASE_UNITS = ['g', 'ml'] as const;
export type BaseUnit = (typeof BASE_UNITS)[number];

export const FOOD_SOURCES = ['own', 'online', 'builtin'] as const;
export type FoodSource = (typeof FOOD_SOURCES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

export const SECONDARY_NUTRIENTS = ['sugar', 'fiber', 'salt'] as const;

export const GRAM_NUTRIENTS = [...MACROS, ...SECONDARY_NUTRIENTS] as const;
export type GramNutrient = (typeof GRAM_NUTRIENTS)[number];

export const ALL_NUTRIENTS = ['kcal', ...GRAM_NUTRIENTS] as const;

/** Energy in kcal and the other nutrients in grams. Null is unknown; zero is a value. */
export interface Nutrients extends Record<GramNutrient, number | null> {
  kcal: number;
}

/** Values per 100 base units. A food whose `kcal100` is null is incomplete. */
export type NutrientsPer100 = Record<`${keyof Nutrients}100`, number | null>;

export interface Serving {
  id: string;
  foodId: string;
  label: string;
  /** In the food's base unit. */
  amount: number;
  isDefault: boolean;
}

/**
 * An amount of a food: `quantity` times `servingAmount` base units. An amount entered directly
 * in the base unit has no `servingLabel` and a `servingAmount` of 1.
 */
export interface Portion {
  servingId: string | null;
  servingLabel: string | null;
  servingAmount: number;
  quantity: number;
}

/** A snapshot: later changes to the food do not reach it. */
export interface Ingredient extends NutrientsPer100, Portion {
  foodId: string | null;
  name: string;
  baseUnit: BaseUnit;
}

export interface Recipe {
  ingredients: Ingredient[];
  portionCount: number;
  cookedWeightGrams: number | null;
}

export interface Food extends NutrientsPer100 {
  id: string;
  source: FoodSource;
  /** The normalized barcode. */
  externalCode: string | null;
  name: string;
  brand: string | null;
  baseUnit: BaseUnit;
  isFavorite: boolean;
  recipe: Recipe | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deleted: boolean;
}

export interface FoodWithServings extends Food {
  servings: Serving[];
}

/** The position of an entry in the journal. */
export interface MealSlot {
  date: LocalDate;
  meal: Meal;
}

/** What was eaten. It is a snapshot, so it stays readable after its food changes. */
export interface EntrySnapshot extends Nutrients {
  kind: 'food' | 'quick';
  foodId: string | null;
  servingId: string | null;
  quantity: number;
  /** The food's name, or a quick entry's optional label. */
  label: string | null;
  servingLabel: string | null;
  servingAmount: number | null;
  baseUnit: BaseUnit | null;
}

export interface EntryDraft extends EntrySnapshot, MealSlot {}

export interface JournalEntry extends EntryDraft {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface DailyTotal extends Nutrients {
  date: LocalDate;
}

export interface WeightEntry {
  id: string;
  date: LocalDate;
  /** Unrounded, so that a value entered in pounds displays as it was typed. */
  weightKg: number;
  updatedAt: Timestamp;
}

export interface Targets extends Record<`${Macro}Target`, number | null> {
  /** Seven values, index 0 is Monday. Zero means no target. */
  targetsKcal: number[];
}

export interface TargetSet extends Targets {
  effectiveFrom: LocalDate;
  updatedAt: Timestamp;
}

export interface Settings {
  unitSystem: UnitSystem;
  heightCm: number | null;
  goalWeightKg: number | null;
  theme: ThemeSetting;
  language: LanguageSetting;
  onlineLookup: boolean;
}
