import { listDailyTotals } from '../../database/entryRepository';
import type { Database } from '../../database/tables';
import { listTargetSets } from '../../database/targetSetRepository';
import { listWeightsInRange } from '../../database/weightRepository';
import { addDays } from '../../domain/dates';
import {
  estimateExpenditure,
  roundEstimatedKcal,
  type ExpenditureEstimate,
} from '../../domain/expenditure';
import {
  COVERAGE_MEASURES,
  MAX_WINDOW_DAY_COUNT,
  measureDataCoverage,
  REQUIRED_COVERAGE,
  type DataCoverage,
} from '../../domain/expenditureWindow';
import { getTargetKcal } from '../../domain/targets';
import type { LocalDate } from '../../domain/types';

export type ExpenditureReport =
  | { status: 'estimated'; estimate: ExpenditureEstimate }
  | {
      status: 'insufficientData';
      coverage: DataCoverage;
      /** The first measure that is below its required value, and by how much. */
      missingMeasure: keyof DataCoverage;
      missingCount: number;
    }
  | { status: 'implausible' };

function roundEstimate(estimate: ExpenditureEstimate): ExpenditureEstimate {
  return {
    ...estimate,
    kcalPerDay: roundEstimatedKcal(estimate.kcalPerDay),
    lowerBoundKcal: roundEstimatedKcal(estimate.lowerBoundKcal),
    upperBoundKcal: roundEstimatedKcal(estimate.upperBoundKcal),
    meanIntakeKcal: roundEstimatedKcal(estimate.meanIntakeKcal),
  };
}

export async function readExpenditureReport(
  database: Database,
  today: LocalDate,
): Promise<ExpenditureReport> {
  const range = { startDate: addDays(today, -MAX_WINDOW_DAY_COUNT), endDate: today };
  const targetSets = await listTargetSets(database);
  const dailyIntakes = (await listDailyTotals(database, range)).map(({ date, kcal }) => ({
    date,
    kcal,
    targetKcal: getTargetKcal(targetSets, date),
  }));
  const input = { dailyIntakes, weights: await listWeightsInRange(database, range), today };

  const estimate = estimateExpenditure(input);
  if (estimate) return { status: 'estimated', estimate: roundEstimate(estimate) };

  const coverage = measureDataCoverage(input);
  const missingMeasure = COVERAGE_MEASURES.find((key) => coverage[key] < REQUIRED_COVERAGE[key]);
  if (!missingMeasure) return { status: 'implausible' };
  const missingCount = REQUIRED_COVERAGE[missingMeasure] - coverage[missingMeasure];
  return { status: 'insufficientData', coverage, missingMeasure, missingCount };
}
