/** Reads the tables in labels/. docs/built-in-foods.md describes their columns. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'papaparse';
import { z } from 'zod';
import type { FoodCategory } from '../../src/domain/foodCategories';
import { POPULARITY_TIERS } from '../../src/services/catalog/catalogRecords';
import { SERVING_LABELS, type ServingUnit } from '../../src/services/catalog/servingUnits';

/** For example `portion=0.5 cup, chopped`. */
const SERVING_PATTERN = /^(?<unit>\w+)=(?<count>[\d.]+) (?<measure>.+)$/;

const listSchema = z.string().transform((text) => text.split('|'));
const namesSchema = listSchema.pipe(z.tuple([z.string().min(1)], z.string().min(1)));

const servingChoiceSchema = z
  .string()
  .transform((text): unknown => SERVING_PATTERN.exec(text)?.groups)
  .pipe(
    z.object({
      unit: z.enum(Object.keys(SERVING_LABELS) as ServingUnit[]),
      count: z.coerce.number().positive(),
      measure: z.string(),
    }),
  );

const foodLabelSchema = z.object({
  usdaId: z.string().length(5),
  usdaDescription: z.string(),
  en: namesSchema,
  de: namesSchema,
  popularity: z.coerce.number().pipe(z.literal(POPULARITY_TIERS)),
  volumeMeasure: z.string(),
  servings: listSchema.pipe(z.array(servingChoiceSchema)),
});

export type FoodLabel = z.infer<typeof foodLabelSchema>;

export function readFoodLabels(category: FoodCategory): FoodLabel[] {
  const tablePath = path.join(__dirname, 'labels', `${category}.tsv`);
  const options = { delimiter: '\t', header: true, skipEmptyLines: true };
  return parse(readFileSync(tablePath, 'utf8'), options).data.map((row, index) => {
    const { data, error } = foodLabelSchema.safeParse(row);
    if (error) throw new Error(`${tablePath}, line ${index + 2}: ${z.prettifyError(error)}`);
    return data;
  });
}
