import { buildTargetSet, TOMORROW } from '../../../test/builders';
import { createSeededStore } from '../../../test/seedData';
import { listTargetSets } from '../../database/targetSetRepository';
import { getTargetKcal } from '../../domain/targets';
import { saveTargets } from './targetWrites';

test('saving twice on one day keeps one set, with the later values', async () => {
  const store = await createSeededStore({});
  await saveTargets(store, buildTargetSet(2000));
  await saveTargets(store, buildTargetSet(2000, { fatTarget: 70 }));

  expect(await listTargetSets(store.database)).toMatchObject([
    { effectiveFrom: '2027-01-12', fatTarget: 70 },
  ]);
});

test('a set that starts after today does not override newly saved targets', async () => {
  const store = await createSeededStore({
    targetSets: [buildTargetSet(2000, { effectiveFrom: TOMORROW })],
  });
  await saveTargets(store, buildTargetSet(1800));

  expect(getTargetKcal(await listTargetSets(store.database), TOMORROW)).toBe(1800);
});
