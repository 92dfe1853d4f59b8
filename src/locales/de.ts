import { addEntry } from './de/addEntry';
import { backup } from './de/backup';
import { common } from './de/common';
import { csv } from './de/csv';
import { entry } from './de/entry';
import { foodEdit } from './de/foodEdit';
import { foods } from './de/foods';
import { journal } from './de/journal';
import { lookup } from './de/lookup';
import { recipe } from './de/recipe';
import { settings } from './de/settings';
import { statistics } from './de/statistics';
import { targets } from './de/targets';
import { weight } from './de/weight';
import type { en } from './en';

export const de: typeof en = {
  addEntry,
  backup,
  common,
  csv,
  entry,
  foodEdit,
  foods,
  journal,
  lookup,
  recipe,
  settings,
  statistics,
  targets,
  weight,
};
