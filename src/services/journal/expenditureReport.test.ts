import { buildTargetSet, TODAY } from '../../../test/builders';
import { createSeededStore, type SeedData } from '../../../test/seedData';
import { buildSteadyJournal } from '../../../test/steadyJournal';
import { getWeekdayIndex } from '../../domain/dates';
import { readExpenditureReport } from './expenditureReport';

async function readReport(data: SeedData) {
  return readExpenditureReport((await createSeededStore(data)).database, TODAY);
}

test('the estimate covers the last eight weeks and is rounded to 10 kcal', async () => {
  expect(await readReport(buildSteadyJournal(70, 2004))).toMatchObject({
    estimate: { kcalPerDay: 2550, meanIntakeKcal: 2000, dayCount: 56 },
  });
});

test('a low day counts if its weekday has a low target', async () => {
  const targetsKcal = [600, 2000, 2000, 2000, 2000, 2000, 2000];
  const { entries, weights } = buildSteadyJournal(28);
  const report = await readReport({
    weights,
    entries: entries.map((entry) => ({ ...entry, kcal: targetsKcal[getWeekdayIndex(entry.date)] })),
    targetSets: [buildTargetSet(0, { targetsKcal })],
  });

  expect(report).toMatchObject({ estimate: { loggedDayCount: 28 } });
});

test('too few logged days are reported with the missing count', async () => {
  const { entries, weights } = buildSteadyJournal(21);

  expect(await readReport({ entries: entries.slice(0, 9), weights })).toMatchObject({
    missingMeasure: 'loggedDayCount',
    missingCount: 3,
  });
});

test('enough data with an unrealistic result is reported as implausible', async () => {
  expect(await readReport(buildSteadyJournal(28, 100))).toEqual({ status: 'implausible' });
});
