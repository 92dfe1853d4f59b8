import { normalizeKeyword } from './textCells';
import { findUnit, type CellUnit } from './unitNames';

/** The header names of each field in order of precedence, normalized and without a unit. */
const HEADER_NAMES = {
  date: [
    'date',
    'datum',
    'datetime',
    'date time',
    'fecha',
    'data',
    'dato',
    'дата',
    '日付',
    '日期',
    'timestamp',
    'day',
    'tag',
    'time',
    'zeit',
  ],
  time: ['time', 'uhrzeit', 'zeit'],
  deleted: ['deleted'],

  meal: ['meal', 'mahlzeit'],
  group: ['group'],
  type: ['type'],
  food: ['food name', 'food', 'lebensmittel'],
  name: ['name', 'label', 'description', 'item', 'bezeichnung'],
  kcal: ['calories', 'kalorien', 'kcal', 'energy', 'energie', 'kilojoules', 'kj'],
  protein: ['protein', 'proteins', 'eiweiss'],
  carbs: ['carbohydrates', 'carbohydrate', 'carbs', 'kohlenhydrate'],
  fat: ['fat', 'total fat', 'fett'],
  sugar: ['sugar', 'sugars', 'zucker'],
  fiber: ['fiber', 'fibre', 'ballaststoffe'],
  salt: ['salt', 'salz'],
  sodium: ['sodium', 'natrium'],

  weight: [
    'weight',
    'body weight',
    'bodyweight',
    'scale weight',
    'morning weight',
    'gewicht',
    'korpergewicht',
    'poids',
    'peso',
    'vikt',
    'vægt',
    'waga',
    'вес',
    '体重',
    'kg',
    'lb',
    'lbs',
  ],
  metric: ['metric'],
  amount: ['amount'],
  unit: ['unit', 'units', 'weight unit', 'einheit'],

  // These only tell layouts apart.
  quantity: ['quantity'],
  icon: ['icon'],
  lastUpdated: ['last updated'],
  dateTime: ['datetime', 'date time'],
  biceps: ['biceps'],
  weightTrend: ['weight trend'],
  workout: ['exercise name', 'sets', 'reps', 'reps per set', 'wiederholungen'],
};

export type Field = keyof typeof HEADER_NAMES;

export interface Column {
  index: number;
  unit: CellUnit | undefined;
}

export type Columns = Partial<Record<Field, Column>>;

const FIELDS = Object.keys(HEADER_NAMES) as Field[];

// A remark changes the meaning of other headers, as in `Fat (saturated)`.
const FIELDS_WITH_REMARK: readonly Field[] = ['date', 'weight'];

const UNIT_SUFFIX_PATTERN = /^(.+?)(?: in)?(?: (st lbs?|\S+)|(kg|lbs?))$/;
const REMARK_PATTERN = /[([].*/s;

interface Header extends Column {
  name: string;
  /** The text before any bracket: `weight` for `Weight (Withings)`. */
  baseName: string;
}

function parseHeader(cell: string, index: number): Header {
  const keyword = normalizeKeyword(cell);
  const baseName = normalizeKeyword(cell.replace(REMARK_PATTERN, ''));
  const [, name = '', lastWord, joinedSuffix] = UNIT_SUFFIX_PATTERN.exec(keyword) ?? [];
  const unit = findUnit(lastWord ?? joinedSuffix ?? '');
  // A name such as `Calories` is its own unit.
  return unit
    ? { index, name, baseName, unit }
    : { index, name: keyword, baseName, unit: findUnit(keyword) };
}

function findColumn(headers: readonly Header[], field: Field): Column | undefined {
  const names = HEADER_NAMES[field];
  const matches = headers
    .filter((header) => names.includes(header.name))
    .sort((first, second) => names.indexOf(first.name) - names.indexOf(second.name));
  const match = matches.find((header) => header.unit !== 'unsupported') ?? matches[0];
  if (match || !FIELDS_WITH_REMARK.includes(field)) return match;
  return headers.find((header) => names.includes(header.baseName));
}

export function findColumns(headerCells: readonly string[]): Columns {
  const headers = headerCells.map(parseHeader);
  const columns: Columns = {};
  for (const field of FIELDS) {
    const column = findColumn(headers, field);
    if (column) columns[field] = column;
  }
  return columns;
}
