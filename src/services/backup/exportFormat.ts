import { toLocalDate } from '../../domain/dates';
import { getTargetsForDate } from '../../domain/targets';
import type {
  Food,
  JournalEntry,
  Serving,
  Settings,
  Targets,
  TargetSet,
  Timestamp,
  WeightEntry,
} from '../../domain/types';

export const EXPORT_APP_NAME = 'tarebook';
export const EXPORT_SCHEMA_VERSION = 1;

/** Everything that the user has stored. The servings of one food are in display order. */
export interface JournalData {
  foods: Food[];
  servings: Serving[];
  entries: JournalEntry[];
  weights: WeightEntry[];
  targetSets: TargetSet[];
  settings: Settings;
}

/** See docs/export-format.md. */
export interface ExportFile extends JournalData {
  app: typeof EXPORT_APP_NAME;
  schemaVersion: typeof EXPORT_SCHEMA_VERSION;
  exportedAt: Timestamp;
  /** Includes the targets in effect at `exportedAt`, for readers that ignore `targetSets`. */
  settings: Settings & Targets & { schemaVersion: typeof EXPORT_SCHEMA_VERSION };
}

/** `data.targetSets` is sorted by `effectiveFrom`. */
export function createExportFile(data: JournalData, now: Date): ExportFile {
  const targets = getTargetsForDate(data.targetSets, toLocalDate(now));
  return {
    app: EXPORT_APP_NAME,
    schemaVersion: EXPORT_SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    ...data,
    settings: {
      ...data.settings,
      targetsKcal: targets.targetsKcal,
      proteinTarget: targets.proteinTarget,
      carbsTarget: targets.carbsTarget,
      fatTarget: targets.fatTarget,
      schemaVersion: EXPORT_SCHEMA_VERSION,
    },
  };
}
