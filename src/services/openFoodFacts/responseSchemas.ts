/** Open Food Facts is edited by the public, so a malformed product field counts as absent. */
import { z } from 'zod';

const ENTITY_CHARACTERS: Record<string, string> = {
  '&quot;': '"',
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
};

function cleanText(text: string): string | null {
  const cleanedText = text
    .replace(/&\w+;/g, (entity) => ENTITY_CHARACTERS[entity] ?? entity)
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
  return cleanedText || null;
}

const textSchema = z.string().transform(cleanText).catch(null);

const numericTextSchema = z.string().trim().min(1).transform(Number).pipe(z.number());
const numberSchema = z.union([z.number(), numericTextSchema]).nullable().catch(null);

// A product has "Nutella, Ferrero"; a search hit has ["xx:nutella", "xx:ferrero"].
const firstBrandSchema = z
  .union([z.array(z.string()), z.string().transform((text) => text.split(','))])
  .transform((brands) => brands.map((brand) => cleanText(brand.replace(/^[a-z]{2}:/, ''))))
  .transform((brands) => brands.find((brand) => brand !== null) ?? null)
  .catch(null);

export const productSchema = z.object({
  code: textSchema,
  product_name: textSchema,
  product_name_de: textSchema,
  product_name_en: textSchema,
  brands: firstBrandSchema,
  nutriments: z.record(z.string(), numberSchema).catch({}),
  nutrition_data_per: textSchema,
  serving_size: textSchema,
  serving_quantity: numberSchema,
  serving_quantity_unit: textSchema,
  quantity: textSchema,
  product_quantity: numberSchema,
  product_quantity_unit: textSchema,
});

export type Product = z.output<typeof productSchema>;

export const productResponseSchema = z.object({
  code: textSchema,
  status: numberSchema,
  product: productSchema,
});

export const searchResponseSchema = z.object({
  hits: z.array(productSchema.nullable().catch(null)),
  count: z.number(),
});
