import { about } from './en/about';
import { addEntry } from './en/addEntry';
import { backup } from './en/backup';
import { common } from './en/common';
import { csv } from './en/csv';
import { entry } from './en/entry';
import { expenditure } from './en/expenditure';
import { foodEdit } from './en/foodEdit';
import { foods } from './en/foods';
import { journal } from './en/journal';
import { lookup } from './en/lookup';
import { proposal } from './en/proposal';
import { recipe } from './en/recipe';
import { settings } from './en/settings';
import { statistics } from './en/statistics';
import { targets } from './en/targets';
import { weight } from './en/weight';

/** English defines the keys. Each German section has the type of its English section. */
export const en = {
  about,
  addEntry,
  backup,
  common,
  csv,
  entry,
  expenditure,
  foodEdit,
  foods,
  journal,
  lookup,
  proposal,
  recipe,
  settings,
  statistics,
  targets,
  weight,
};
