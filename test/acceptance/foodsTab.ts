import { screen } from '@testing-library/react-native';
import type { SeedData } from '../seedData';
import { openTab, pressButton, renderApp } from './app';

const ADD_BUTTON_PREFIX = /^Add (?=.)/;

export async function renderFoodsTab(data: SeedData = {}) {
  const app = await renderApp(data);
  await openTab('Foods');
  return app;
}

/** Returns the names of the rendered rows, in no particular order: the list recycles them. */
export function listFoodNames(): string[] {
  return screen
    .queryAllByRole('button', { name: ADD_BUTTON_PREFIX })
    .map((button) => button.props.accessibilityLabel.replace(ADD_BUTTON_PREFIX, ''));
}

export function openFoodDetails(foodName: string) {
  return pressButton(new RegExp(`^${foodName}, (1 |Incomplete)`));
}

export async function selectFoodAction(foodName: string, actionLabel: string) {
  await openFoodDetails(foodName);
  await pressButton(actionLabel);
}
