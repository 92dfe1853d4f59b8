import { createOpenFoodFactsClient } from '../openFoodFacts/client';
import { createDeviceFoodLookup } from './foodLookup';

const mockExtra = { contactEmail: '' };

jest.mock('../openFoodFacts/client');
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { version: '1.2.3', extra: mockExtra };
  },
}));

test.each([
  ['team@example.org', 'Tarebook/1.2.3 (team@example.org)'],
  ['', 'Tarebook/1.2.3'],
])('the configured contact "%s" gives the User-Agent "%s"', (contact, userAgent) => {
  mockExtra.contactEmail = contact;
  createDeviceFoodLookup();

  expect(createOpenFoodFactsClient).toHaveBeenCalledWith({
    productOrigin: 'https://world.openfoodfacts.org',
    searchOrigin: 'https://search.openfoodfacts.org',
    userAgent,
  });
});
