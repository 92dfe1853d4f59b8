import { getDefaultNormalizer, screen } from '@testing-library/react-native';
import type { SeedData } from '../seedData';
import { fillField, pressButton, renderApp } from './app';

export function typeQuery(text: string) {
  return fillField('Search foods', text);
}

/** Starts the app, opens Add Entry for breakfast and types `query` if there is one. */
export async function renderFoodSearch(data: SeedData = {}, query?: string) {
  const app = await renderApp(data);
  await pressButton('Add to Breakfast');
  if (query !== undefined) await typeQuery(query);
  return app;
}

/** The label of every row that shows an amount and its kcal, from top to bottom. */
export function listFoodRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^[^·]+, .+ · [\d,]+ kcal$/ })
    .map((row) => getDefaultNormalizer()(row.props.accessibilityLabel));
}
