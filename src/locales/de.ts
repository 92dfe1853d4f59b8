import { about } from './de/about';
import { addEntry } from './de/addEntry';
import { backup } from './de/backup';
import { common } from './de/common';
import { csv } from './de/csv';
import { entry } from './de/entry';
import { expenditure } from './de/expenditure';
import { foodEdit } from './de/foodEdit';
import { foods } from './de/foods';
import { journal } from './de/journal';
import { lookup } from './de/lookup';
import { proposal } from './de/proposal';
import { recipe } from './de/recipe';
import { settings } from './de/settings';
import { statistics } from './de/statistics';
import { targets } from './de/targets';
import { weight } from './de/weight';
import type { en } from './en';

export const de: typeof en = {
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
