import { addEntry } from './en/addEntry';
import { backup } from './en/backup';
import { common } from './en/common';
import { csv } from './en/csv';
import { entry } from './en/entry';
import { foodEdit } from './en/foodEdit';
import { foods } from './en/foods';
import { journal } from './en/journal';
import { lookup } from './en/lookup';
import { recipe } from './en/recipe';
import { settings } from './en/settings';
import { statistics } from './en/statistics';
import { targets } from './en/targets';
import { weight } from './en/weight';

/** English defines the keys. Each German section has the type of its English section. */
export const en = {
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
