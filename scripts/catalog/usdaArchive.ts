/** Reads usda_sr24.jar: a ZIP archive with an index of current foods and one XML file per food. */
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

export interface UsdaFood {
  description: string;
  /** Per 100 g, by the archive's nutrient name. A nutrient that USDA did not report is absent. */
  nutrients: Map<string, number>;
  /** The weight of one unit, by measure name. */
  gramsByMeasure: Map<string, number>;
}

const MEASURE_PATTERN = /<measure amount="([^"]+)" name="([^"]+)" grams="([^"]+)"\/>/g;
const NUTRIENT_PATTERN = /<nutrient amount="([^"]+)" name="([^"]+)"\/>/g;

/** A measure's `grams` is the weight of `amount` units. Of measures with one name, the first counts. */
function parseMeasures(xml: string): Map<string, number> {
  const gramsByMeasure = new Map<string, number>();
  for (const [, amount, escapedName = '', grams] of xml.matchAll(MEASURE_PATTERN)) {
    const name = escapedName.replaceAll('&quot;', '"').trim();
    if (!gramsByMeasure.has(name)) gramsByMeasure.set(name, Number(grams) / Number(amount));
  }
  return gramsByMeasure;
}

function parseNutrients(xml: string): Map<string, number> {
  const matches = [...xml.matchAll(NUTRIENT_PATTERN)];
  return new Map(matches.map(([, amount, name = '']) => [name, Number(amount)]));
}

export function parseUsdaFood(description: string, xml: string): UsdaFood {
  return { description, nutrients: parseNutrients(xml), gramsByMeasure: parseMeasures(xml) };
}

/** Returns the foods of foods.index by USDA id. The archive's other XML files are withdrawn foods. */
export function readUsdaArchive(archivePath: string): Map<string, UsdaFood> {
  const files = unzipSync(readFileSync(archivePath));

  function readText(fileName: string): string {
    const bytes = files[`usda_sr24/${fileName}`];
    if (!bytes) throw new Error(`${archivePath} has no file usda_sr24/${fileName}`);
    return strFromU8(bytes);
  }

  const indexLines = readText('foods.index').trim().split('\n');
  return new Map(
    indexLines.map((line) => {
      const [usdaId = '', description = ''] = line.split('|');
      return [usdaId, parseUsdaFood(description.trim(), readText(`${usdaId}.xml`))];
    }),
  );
}
