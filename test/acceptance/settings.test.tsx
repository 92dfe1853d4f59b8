import { act, screen, within } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import { readSettings } from '../../src/database/settingsRepository';
import { de } from '../../src/locales/de';
import { en } from '../../src/locales/en';
import { buildFood, buildFoodEntry } from '../builders';
import { configureDevice, GERMAN } from '../fakes/device';
import type { SeedData } from '../seedData';
import { buildSteadyJournal } from '../steadyJournal';
import {
  fillField,
  fillFields,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from './app';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '3.2.1' } },
}));

const DARK_THEME_TEXT = { color: '#FFFFF0' };
const LIGHT_THEME_TEXT = { color: '#2D2A26' };
const LIGHT_THEME_BACKGROUNDS = ['#F9F7F5', '#FFFFFF', '#F0EDE8'];

async function openSettings(data?: SeedData) {
  const app = await renderApp(data);
  await openTab('Settings');
  return app;
}

async function chooseSetting(title: string, option: string) {
  await pressButton(new RegExp(`^${title},`));
  await selectOption(new RegExp(`^${option}`));
}

function listTexts(section: object | string): string[] {
  return typeof section === 'string' ? [section] : Object.values(section).flatMap(listTexts);
}

/** Returns the visible texts and accessibility labels that exist only in the English locale. */
function listEnglishLabels() {
  const [englishTexts, germanTexts] = [en, de].map((locale) => new Set(listTexts(locale)));
  return [...screen.getAllByText(/./), ...screen.getAllByLabelText(/./)]
    .flatMap(({ props }) => [props.children, props.accessibilityLabel, props['aria-label']])
    .filter((text) => englishTexts.has(text) && !germanTexts.has(text));
}

function listBackgroundColors() {
  return screen.root
    .findAll((element) => typeof element.type === 'string')
    .map((element) => StyleSheet.flatten(element.props.style)?.backgroundColor);
}

test('acceptance check 12: after switching to dark and German, every tab is dark and German', async () => {
  await openSettings(buildSteadyJournal(7));
  expect(listEnglishLabels()).toContain('Preferences');
  await chooseSetting('Theme', 'Dark');
  await pressButton('Close');
  await chooseSetting('Language', 'Deutsch');

  for (const [tab, title] of [
    ['Tagebuch', 'Frühstück'],
    ['Essen', 'Lebensmittel'],
    ['Statistik', 'Statistik'],
    ['Gewicht', 'Gewicht'],
    ['Optionen', 'Optionen'],
  ]) {
    await openTab(tab);
    const [heading] = screen.getAllByRole('heading', { name: title });
    expect(within(heading).getByText(title)).toHaveStyle(DARK_THEME_TEXT);
    expect(listEnglishLabels()).toEqual([]);
  }
  const backgroundColors = listBackgroundColors();
  expect(backgroundColors).toContain('#000000');
  expect(backgroundColors.filter((color) => LIGHT_THEME_BACKGROUNDS.includes(color))).toEqual([]);
});

describe('theme', () => {
  test('a choice applies at once and survives a restart', async () => {
    const { restartApp } = await openSettings();
    await chooseSetting('Theme', 'Dark');
    expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle(DARK_THEME_TEXT);

    await restartApp();
    expect(screen.getByText('Breakfast')).toHaveStyle(DARK_THEME_TEXT);
  });

  test('a choice reaches the native views', async () => {
    const { services } = await openSettings();
    await chooseSetting('Theme', 'Dark');

    expect(services.setNativeTheme.mock.calls).toEqual([['system'], ['dark']]);
  });

  test.each([
    ['system', DARK_THEME_TEXT],
    ['light', LIGHT_THEME_TEXT],
  ] as const)('"%s" gives %j after the device turns dark', async (theme, expectedStyle) => {
    await renderApp({ settings: { theme } });
    await act(async () => configureDevice({ colorScheme: 'dark' }));

    expect(screen.getByText('Breakfast')).toHaveStyle(expectedStyle);
  });
});

describe('language', () => {
  test('a choice applies at once and survives a restart', async () => {
    const { restartApp } = await openSettings();
    await chooseSetting('Language', 'Deutsch');
    expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeVisible();

    await restartApp();
    expect(screen.getByText('Frühstück')).toBeVisible();
  });

  test.each([
    ['system', 'Frühstück'],
    ['en', 'Breakfast'],
  ] as const)('"%s" shows "%s" after the device turns German', async (language, expectedText) => {
    await renderApp({ settings: { language } });
    await act(async () => configureDevice({ locales: [GERMAN] }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test('imperial units apply at once and survive a restart', async () => {
  const food = buildFood();
  const { restartApp } = await openSettings({ foods: [food], entries: [buildFoodEntry(food)] });
  await chooseSetting('Units', 'Imperial');
  await openTab('Journal');
  expect(screen.getByText('2 × slice (2.82 oz)')).toBeVisible();

  await restartApp();
  expect(screen.getByText('2 × slice (2.82 oz)')).toBeVisible();
});

describe('height', () => {
  async function openHeightSheet(settings: SeedData['settings'] = {}) {
    const app = await openSettings({ settings });
    await pressButton(/^Height,/);
    return app;
  }

  test('a saved height applies at once and survives a restart', async () => {
    const { restartApp } = await openHeightSheet();
    await fillField('Height', '178,5');
    await pressButton('Save');
    expect(screen.getByText('178.5 cm')).toBeVisible();

    await restartApp();
    await openTab('Settings');
    expect(screen.getByText('178.5 cm')).toBeVisible();
  });

  test('feet and inches are stored in cm and shown as typed', async () => {
    const { database } = await openHeightSheet({ unitSystem: 'imperial' });
    await fillFields({ Feet: '5', Inches: '10' });
    await pressButton('Save');

    expect(screen.getByText('5 ft 10 in')).toBeVisible();
    expect((await readSettings(database)).heightCm).toBe(177.8);
  });

  test('saving unchanged feet and inches keeps the stored value', async () => {
    const { database } = await openHeightSheet({ unitSystem: 'imperial', heightCm: 178 });
    await pressButton('Save');

    expect(screen.getByText('5 ft 10.1 in')).toBeVisible();
    expect((await readSettings(database)).heightCm).toBe(178);
  });

  test.each([
    ['metric', 'Height', '1.78', 'Enter a value from 50 to 275.'],
    ['imperial', 'Feet', '5.10', 'Enter whole feet plus inches, from 1 ft 8 in to 9 ft 0 in.'],
  ] as const)('%s: %s "%s" shows the allowed values', async (unitSystem, label, text, message) => {
    await openHeightSheet({ unitSystem });
    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeVisible();
  });

  test('it can be removed', async () => {
    await openHeightSheet({ heightCm: 178 });
    await pressButton('Remove height');

    expect(screen.getByRole('button', { name: 'Height, Not set' })).toBeVisible();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('About Tarebook, 3.2.1');
  });

  test('it shows the version, license, privacy statement and data credits', () => {
    for (const text of ['Version 3.2.1', 'MIT License', /stays on this phone/, /ODbL/, /SR24/]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('the Open Food Facts credit opens its website', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
    await pressControl('link', /^Open Food Facts/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://world.openfoodfacts.org');
  });

  test('a link that cannot be opened shows its address', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser is installed'));
    await pressControl('link', /^Ionicons/);

    expect(screen.getByText('Couldn’t open https://ionic.io/ionicons')).toBeOnTheScreen();
  });
});
