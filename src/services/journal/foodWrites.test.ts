import { buildExportFile } from '../../../test/backupFixtures';
import { getCatalogFood } from '../../../test/catalogFoods';
import { createTestStore } from '../../../test/fakes/store';
import { findFoodById } from '../../database/foodRepository';
import { importBackup } from '../backup/backupImport';
import { ensureFoodStored } from './foodWrites';

test('the first use of a food does not override an earlier edit in a merge', async () => {
  const banana = getCatalogFood('Banana');
  const starredBanana = { ...banana, isFavorite: true, updatedAt: '2026-06-01T00:00:00.000Z' };
  const store = await createTestStore();
  await ensureFoodStored(store, banana);
  await importBackup(store, buildExportFile({ foods: [starredBanana] }), 'merge');

  expect(await findFoodById(store.database, banana.id)).toMatchObject({ isFavorite: true });
});
