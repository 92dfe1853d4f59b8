import { buildFood } from '../../../test/builders';
import { createSeededStore } from '../../../test/seedData';
import { resolveBarcode } from './barcodeResolver';

test('a cached product whose barcode was cleared keeps its edits on the next scan', async () => {
  const product = buildFood({ source: 'online', externalCode: '4099900000017', kcal100: 53 });
  const editedProduct = { ...product, externalCode: null, kcal100: 539 };
  const { database } = await createSeededStore({ foods: [editedProduct] });
  const sources = { database, foodLookup: { findByBarcode: async () => product } };

  const resolution = await resolveBarcode(sources, '4099900000017', {
    language: 'en',
    onRequestStart: jest.fn(),
  });

  expect(resolution).toEqual({ status: 'found', food: editedProduct });
});
