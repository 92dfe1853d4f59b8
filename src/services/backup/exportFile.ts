import { z } from 'zod';
import {
  entrySchema,
  foodSchema,
  MACRO_SUM_MESSAGE,
  servingSchema,
  settingsSchema,
  targetSetSchema,
  timestampSchema,
  weightSchema,
} from '../../domain/schemas';
import { MACROS, type Targets, type TargetSet, type Timestamp } from '../../domain/types';
import { EXPORT_APP_NAME, EXPORT_SCHEMA_VERSION, type ExportFile } from './exportFormat';
import { resolveRelations } from './exportRelations';
import { ImportError } from './ImportError';
import { runSteps, runStepsWithProgress, type ProgressListener, type Steps } from './progress';

const ROWS_PER_STEP = 500;

const appSchema = z.object({ app: z.literal(EXPORT_APP_NAME) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });
const rowsSchema = z.array(z.unknown());
const targetsSchema = targetSetSchema.omit({ effectiveFrom: true, updatedAt: true });

const envelopeSchema = z.object({
  exportedAt: timestampSchema,
  foods: rowsSchema,
  servings: rowsSchema,
  entries: rowsSchema,
  weights: rowsSchema,
  targetSets: rowsSchema.nullish().transform((rows) => rows ?? []),
  settings: settingsSchema.extend(targetsSchema.shape),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (cause) {
    throw new ImportError('invalidJson', { cause });
  }
}

function parseValue<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  parentPath: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = z.core.toDotPath([...parentPath, ...(issue?.path ?? [])]);
  if (issue?.message === MACRO_SUM_MESSAGE) throw new ImportError('invalidMacroSum', { path });
  const isMissing = (issue?.input ?? '') === '';
  throw new ImportError(isMissing ? 'missingValue' : 'invalidValue', { path, value: issue?.input });
}

/** Runs before all other checks, because a newer version can have any structure. */
function assertSupportedFormat(json: unknown): void {
  if (!appSchema.safeParse(json).success) throw new ImportError('otherApp');
  const { schemaVersion } = parseValue(versionSchema, json);
  if (schemaVersion > EXPORT_SCHEMA_VERSION) {
    throw new ImportError('newerVersion', { path: 'schemaVersion', value: schemaVersion });
  }
}

function applyUpdatedAtDefault(row: unknown, exportedAt: Timestamp): unknown {
  if (typeof row !== 'object' || row === null) return row;
  const { updatedAt = null, createdAt } = row as Record<string, unknown>;
  return updatedAt === null ? { ...row, updatedAt: createdAt ?? exportedAt } : row;
}

/** A file without a target history holds at most one set of targets, in its settings. */
function deriveTargetSets(targets: Targets, exportedAt: Timestamp): TargetSet[] {
  const hasKcalTarget = targets.targetsKcal.some((kcal) => kcal > 0);
  const hasMacroTarget = MACROS.some((macro) => targets[`${macro}Target`] !== null);
  if (!hasKcalTarget && !hasMacroTarget) return [];
  const targetSet = { ...targets, effectiveFrom: exportedAt.slice(0, 10), updatedAt: exportedAt };
  return [parseValue(targetSetSchema, targetSet, ['exportedAt'])];
}

function* validateInSteps(text: string): Steps<ExportFile> {
  const json = parseJson(text);
  assertSupportedFormat(json);
  const { exportedAt, settings, ...lists } = parseValue(envelopeSchema, json);
  const totalCount = Object.values(lists).reduce((sum, rows) => sum + rows.length, 0);
  let parsedCount = 0;

  function* parseList<Row>(listName: keyof typeof lists, schema: z.ZodType<Row>): Steps<Row[]> {
    const rows: Row[] = [];
    for (const row of lists[listName]) {
      const path = [listName, rows.length];
      rows.push(parseValue(schema, applyUpdatedAtDefault(row, exportedAt), path));
      parsedCount += 1;
      if (parsedCount % ROWS_PER_STEP === 0) yield parsedCount / totalCount;
    }
    return rows;
  }

  const foods = yield* parseList('foods', foodSchema);
  const servings = yield* parseList('servings', servingSchema);
  const entries = yield* parseList('entries', entrySchema);
  const weights = yield* parseList('weights', weightSchema);
  const targetSets = yield* parseList('targetSets', targetSetSchema);
  return resolveRelations({
    app: EXPORT_APP_NAME,
    schemaVersion: EXPORT_SCHEMA_VERSION,
    exportedAt,
    foods,
    servings,
    entries,
    weights,
    targetSets: targetSets.length > 0 ? targetSets : deriveTargetSets(settings, exportedAt),
    settings: { ...settings, schemaVersion: EXPORT_SCHEMA_VERSION },
  });
}

/** Validates every row and reference of an export file. Throws an `ImportError`. */
export function parseExportFile(text: string): ExportFile {
  return runSteps(validateInSteps(text));
}

/** Like `parseExportFile`, but awaits `onProgress` between batches of rows. */
export function parseExportFileWithProgress(
  text: string,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  return runStepsWithProgress(validateInSteps(text), onProgress);
}
