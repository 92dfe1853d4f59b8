import type { Kysely } from 'kysely';
import type {
  Food,
  JournalEntry,
  LocalDate,
  Serving,
  Settings,
  TargetSet,
  WeightEntry,
} from '../domain/types';

/** SQLite stores a boolean as 0 or 1. */
type SqlBoolean = number;

type JsonText = string;

export interface FoodRow extends Omit<Food, 'isFavorite' | 'recipe' | 'deleted'> {
  isFavorite: SqlBoolean;
  recipe: JsonText | null;
  deleted: SqlBoolean;
  searchText: string;
}

export interface ServingRow extends Omit<Serving, 'isDefault'> {
  isDefault: SqlBoolean;
  /** The index among the food's servings. */
  position: number;
}

export interface EntryRow extends JournalEntry {
  searchText: string;
}

export interface TargetSetRow extends Omit<TargetSet, 'targetsKcal'> {
  targetsKcal: JsonText;
}

interface SettingsRow extends Omit<Settings, 'onlineLookup'> {
  id: number;
  onlineLookup: SqlBoolean;
}

interface BackupStatusRow {
  id: number;
  lastExportDate: LocalDate | null;
  lastImportDate: LocalDate | null;
  isImportUndone: SqlBoolean;
}

export interface Tables {
  foods: FoodRow;
  servings: ServingRow;
  entries: EntryRow;
  weights: WeightEntry;
  targetSets: TargetSetRow;
  settings: SettingsRow;
  backupStatus: BackupStatusRow;
}

/** The tables that an export holds. Each one comes after the tables that it references. */
export const JOURNAL_TABLES = [
  'foods',
  'servings',
  'entries',
  'weights',
  'targetSets',
  'settings',
] as const;

export const ALL_TABLES: readonly TableName[] = [...JOURNAL_TABLES, 'backupStatus'];

/** The database or an open transaction. Repositories accept both. */
export type Database = Kysely<Tables>;

export type TableName = keyof Tables;

export interface Page {
  offset: number;
  limit: number;
}
