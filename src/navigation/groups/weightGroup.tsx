import type { LocalDate } from '../../domain/types';

export type WeightRoutes = {
  WeightEdit: { date: LocalDate };
};

export const weightGroup = null;
