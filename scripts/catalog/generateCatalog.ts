/** Writes the built-in foods from the label tables and the USDA archive whose path is the argument. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { FOOD_CATEGORIES } from '../../src/domain/foodCategories';
import { BUILT_IN_ID_PREFIX } from '../../src/services/catalog/catalogRecords';
import { buildCatalogRecord } from './buildCatalogRecord';
import { readFoodLabels } from './foodLabels';
import { readUsdaArchive } from './usdaArchive';

const OUTPUT_PATH = path.join(__dirname, '../../src/services/catalog/builtInFoods.json');

function generateCatalog(archivePath: string): void {
  const usdaFoods = readUsdaArchive(archivePath);
  const linesByUsdaId = new Map<string, string>();
  for (const category of FOOD_CATEGORIES) {
    for (const label of readFoodLabels(category)) {
      const { usdaId } = label;
      const usdaFood = usdaFoods.get(usdaId);
      if (!usdaFood) throw new Error(`USDA id ${usdaId} in ${category}.tsv is not in foods.index`);
      if (linesByUsdaId.has(usdaId)) throw new Error(`USDA id ${usdaId} has more than one label`);
      const record = buildCatalogRecord(label, category, usdaFood);
      linesByUsdaId.set(usdaId, `"${BUILT_IN_ID_PREFIX}${usdaId}":${JSON.stringify(record)}`);
    }
  }
  // One food per line keeps diffs readable.
  writeFileSync(OUTPUT_PATH, `{\n${[...linesByUsdaId.values()].join(',\n')}\n}\n`);
  console.log(`Wrote ${linesByUsdaId.size} foods to ${OUTPUT_PATH}`);
}

const [archivePath] = process.argv.slice(2);
if (archivePath) {
  generateCatalog(archivePath);
} else {
  console.error('Usage: npm run generate:catalog -- <path to usda_sr24.jar>');
  process.exitCode = 1;
}
